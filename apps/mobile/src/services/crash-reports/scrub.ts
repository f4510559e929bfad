const BUILT_IN = [TypeError, RangeError, ReferenceError, SyntaxError, URIError];
const FRAME = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * What a crash report may say of something thrown: its built-in type and its stack frames.
 * Messages, causes and other properties can quote a patient's record, so none is kept.
 */
export function scrub(thrown: unknown): Error {
  const clean = new Error(BUILT_IN.find((type) => thrown instanceof type)?.name ?? 'Error');
  // A stack starts with the message, and a line of that may look like a frame.
  const trace = thrown instanceof Error ? (thrown.stack ?? '').replace(thrown.message, '') : '';
  const frames = trace.split('\n').filter((line) => FRAME.test(line));
  clean.stack = [clean.message, ...frames].join('\n');
  return clean;
}
