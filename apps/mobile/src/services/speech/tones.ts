export const TONES = {
  tick: { hertz: 660, seconds: 0.12 },
  shutter: { hertz: 1320, seconds: 0.2 },
} as const;

export type Tone = keyof typeof TONES;

export const SAMPLE_RATE = 22_050;

/** A sine wave from -1 to 1 that fades in and out, so that it does not click. */
export function samplesOf(tone: Tone): Float32Array<ArrayBuffer> {
  const { hertz, seconds } = TONES[tone];
  const length = Math.round(seconds * SAMPLE_RATE);
  return Float32Array.from({ length }, (_, at) => {
    const loudness = 0.6 * Math.min(at / 100, 1) * (1 - at / length);
    return loudness * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE);
  });
}

/** The tone as a WAV file: 16-bit mono PCM. */
export function wavOf(tone: Tone): Uint8Array {
  const samples = Int16Array.from(samplesOf(tone), (sample) => sample * 0x7fff);
  const ascii = (text: string): number[] => [...text].map((letter) => letter.charCodeAt(0));
  const words = (...values: number[]): Uint8Array => new Uint8Array(Uint32Array.from(values).buffer);
  const [pcmMono, twoBytesOf16Bits] = [0x0001_0001, 0x0010_0002];
  return Uint8Array.from([
    ...ascii('RIFF'),
    ...words(36 + samples.byteLength),
    ...ascii('WAVEfmt '),
    ...words(16, pcmMono, SAMPLE_RATE, SAMPLE_RATE * 2, twoBytesOf16Bits),
    ...ascii('data'),
    ...words(samples.byteLength),
    ...new Uint8Array(samples.buffer),
  ]);
}
