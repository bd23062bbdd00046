import {
  createExclusiveCapture,
  type OpenInput,
} from '../../../src/services/exclusiveCapture';
import {
  MICROPHONE_SAMPLE_RATE,
  type Microphone,
} from '../../../src/services/microphone';

const UNPROCESSED_AUDIO: MediaStreamConstraints = {
  audio: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

/** Runs on the audio thread, so a busy main thread drops no samples. */
const WORKLET_SOURCE = `
registerProcessor('pcm-capture', class extends AudioWorkletProcessor {
  block = new Int16Array(1024);
  sampleCount = 0;
  process([[samples = []]]) {
    for (const sample of samples) {
      this.block[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 32767;
      if (this.sampleCount === this.block.length) {
        this.port.postMessage(this.block);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

const openInput: OpenInput = async ({ onSamples }) => {
  const context = new AudioContext({ sampleRate: MICROPHONE_SAMPLE_RATE });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
  );
  const worklet = new AudioWorkletNode(context, 'pcm-capture', {
    numberOfOutputs: 0,
  });
  worklet.port.onmessage = event => onSamples(event.data);
  const stream = await navigator.mediaDevices.getUserMedia(UNPROCESSED_AUDIO);
  context.createMediaStreamSource(stream).connect(worklet);
  return async () => {
    worklet.port.close();
    stopStream(stream);
    await context.close();
  };
};

export function createBrowserMicrophone(): Microphone {
  return {
    requestPermission: () =>
      navigator.mediaDevices
        .getUserMedia(UNPROCESSED_AUDIO)
        .then(stopStream)
        .then(
          () => true,
          () => false,
        ),
    openSettings: async () =>
      console.info("Allow the microphone in the browser's site settings."),
    startCapture: createExclusiveCapture(openInput),
  };
}
