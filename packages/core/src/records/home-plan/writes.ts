import { z } from 'zod';
import { currentVersion, isUsable, reportedItems } from '../../instruments';
import { ANGLE_CODES, angleCodeSchema } from '../../values/angles';
import { derivedId } from '../../values/hash';
import { LIMITS } from '../../values/limits';
import { invalid } from '../../values/refusal';
import { extraLabelInput } from '../../values/slots';
import { newInChart, routesOf, rule, type WriteContext } from '../ledger/rule';
import { viewsNamed } from '../retake-request/writes';

function refuseUnaskable({ instruments }: WriteContext, code: string): void {
  const instrument = currentVersion(instruments, code);
  const field = 'instrument_codes';
  if (!instrument || reportedItems(instrument).length === 0)
    throw invalid({ field, message: `${code} has no items that a patient reports.` });
  if (!isUsable(instrument))
    throw invalid({ field, message: `${instrument.name} needs the clinical lead's approval first.` });
}

export const homePlanWrites = {
  'patient.plan_home_photos': rule({
    ...routesOf('patients').act('home-plan'),
    permission: 'assess',
    body: z.object({
      home_interval_days: z
        .int('Interval must be a whole number of days from 7 to 730.')
        .min(7)
        .max(730)
        .nullable(),
      home_angles: z.array(angleCodeSchema).max(ANGLE_CODES.length).optional(),
      labels: z
        .array(extraLabelInput)
        .max(LIMITS.homeLabels, `A plan can ask for at most ${LIMITS.homeLabels} extra photos.`)
        .optional(),
      instrument_codes: z.array(z.string().max(60)).max(20).optional(),
    }),
    describe: () => ({ title: 'Home plan' }),
    apply(step) {
      const { ledger, id: patientId, body } = step;
      const { home_interval_days, home_angles } = body;
      const labels = body.labels && viewsNamed([], body.labels).flatMap((view) => view.label ?? []);
      const instrument_codes = body.instrument_codes && [...new Set(body.instrument_codes)];
      for (const code of instrument_codes ?? []) refuseUnaskable(step, code);
      ledger.update('patients', ledger.get('patients', patientId), { home_interval_days, home_angles });

      const id = derivedId('home plan', patientId);
      if (!ledger.find('home_plans', id))
        ledger.insert('home_plans', { ...newInChart(step, patientId), id, labels: [], instrument_codes: [] });
      ledger.update('home_plans', ledger.get('home_plans', id), { labels, instrument_codes });
    },
  }),
};
