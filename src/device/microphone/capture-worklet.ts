import { BUFFER_FRAMES } from './types';

export const CAPTURE_PROCESSOR = 'capture';

/** Runs on the browser's audio thread. Posts mono buffers, and the short last one when sent any message. */
export const CAPTURE_WORKLET = `
registerProcessor('${CAPTURE_PROCESSOR}', class extends AudioWorkletProcessor {
  buffer = new Float32Array(${BUFFER_FRAMES});
  filled = 0;
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isOpen = false;
      this.post();
    };
  }

  post() {
    this.port.postMessage(this.buffer.slice(0, this.filled));
    this.filled = 0;
  }

  process([channels]) {
    for (let frame = 0; this.isOpen && frame < (channels[0]?.length ?? 0); frame++) {
      let sum = 0;
      for (const channel of channels) sum += channel[frame];
      this.buffer[this.filled++] = sum / channels.length;
      if (this.filled === this.buffer.length) this.post();
    }
    return this.isOpen;
  }
});`;
