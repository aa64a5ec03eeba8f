import { Presets, SingleBar } from 'cli-progress';

/** Runs `work` on each item in turn, with a progress bar on standard error. */
export async function mapWithProgress<Item, Output>(
  label: string,
  items: readonly Item[],
  work: (item: Item) => Output | Promise<Output>,
): Promise<Output[]> {
  const bar = new SingleBar(
    { format: `${label} {bar} {value}/{total}`, noTTYOutput: true, notTTYSchedule: 15_000, barsize: 24 },
    Presets.legacy,
  );
  bar.start(items.length, 0);
  try {
    const outputs: Output[] = [];
    for (const item of items) {
      outputs.push(await work(item));
      bar.increment();
    }
    return outputs;
  } finally {
    bar.stop();
  }
}
