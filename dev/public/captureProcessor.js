/* global AudioWorkletProcessor, registerProcessor, sampleRate */

const BLOCKS_PER_SECOND = 10;

/** Posts the microphone signal as blocks of 16-bit samples. */
class CaptureProcessor extends AudioWorkletProcessor {
  block = new Int16Array(sampleRate / BLOCKS_PER_SECOND);
  sampleCount = 0;

  process([channels]) {
    for (const sample of channels[0] ?? []) {
      this.block[this.sampleCount++] =
        Math.max(-1, Math.min(1, sample)) * 32767;
      if (this.sampleCount === this.block.length) {
        this.port.postMessage(this.block);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
