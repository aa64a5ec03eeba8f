import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { Cepstra } from './cepstra';
import { Network } from './network';
import { readPhoneModel } from './phone-model';
import pytorch from './pytorch-outputs.json';

const model = readPhoneModel(readFileSync('assets/scoring/model.bin'))._unsafeUnwrap();

function outputsFor(hops) {
  const { output } = model.languages[pytorch.language];
  const network = new Network(model.stem, model.blocks, output);
  const cepstra = new Cepstra();
  for (const hop of hops)
    network.pushHop(
      cepstra.next(
        hop.slice(0, -2).map((decibels) => 10 ** (decibels / 10)),
        { periodicity: hop.at(-2), hz: 2 ** hop.at(-1) },
      ),
    );
  const values = network.finish();
  const width = output.biases.length;
  return Array.from({ length: hops.length / 2 }, (_, frame) => [
    ...values.subarray(frame * width, (frame + 1) * width),
  ]);
}

describe('the phone model', () => {
  it("gives PyTorch's outputs, within what rounding to 8 bits costs", () => {
    const frames = outputsFor(pytorch.hops);
    const errors = pytorch.outputs.flatMap((expected, row) =>
      expected.map((value, i) => Math.abs(value - frames[8 * row][i])),
    );
    expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.2);
    expect(Math.max(...errors)).toBeLessThan(1.2);
  });

  it('looks no more than 180 ms ahead', () => {
    const whole = outputsFor(pytorch.hops);
    const cut = outputsFor(pytorch.hops.slice(0, 40));
    expect(cut.slice(0, 11)).toEqual(whole.slice(0, 11));
    expect(cut[19]).not.toEqual(whole[19]);
  });
});
