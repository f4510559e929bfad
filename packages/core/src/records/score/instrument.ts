import { z } from 'zod';
import { currentVersion, findVersion, isUsable, type Instrument } from '../../instruments/definitions/schema';
import { invalid, Refusal } from '../../values/refusal';
import type { WriteContext } from '../ledger/rule';

export const codeInput = z.string().max(60);
export const instrumentInput = z.object({
  instrument_code: codeInput,
  instrument_version: codeInput.optional(),
});

const MOST_KEYS = 100;

/** An object by item or photo id. One with too many keys is refused whole, before any value is read. */
export function keyedInput<Value extends z.ZodType>(
  label: string,
  key: z.ZodString,
  value: Value,
): z.ZodType<Record<string, z.output<Value>>, Record<string, z.input<Value>>> {
  return z.preprocess(
    (sent: Record<string, z.input<Value>>, context) => {
      if (Object.keys(sent ?? {}).length > MOST_KEYS)
        context.addIssue(`${label} can have at most ${MOST_KEYS} entries.`);
      return sent;
    },
    z.record(key, value, `${label} must be an object of ids and values.`),
  );
}

export function usableInstrument(
  { instruments }: WriteContext,
  named: z.infer<typeof instrumentInput>,
): Instrument {
  const { instrument_code: code, instrument_version: version } = named;
  const instrument = version ? findVersion(instruments, code, version) : currentVersion(instruments, code);
  if (!instrument) {
    const wanted = version ? `${code} version ${version}` : code;
    throw invalid({ field: 'instrument_code', message: `This practice has no instrument ${wanted}.` });
  }
  if (!isUsable(instrument)) {
    throw new Refusal(
      'instrument_not_approved',
      `${instrument.name} needs the clinical lead's approval first.`,
    );
  }
  return instrument;
}
