import { z } from 'zod';
import { calendarDate, idSchema, line } from '../../values/fields';
import { newInChart, removal, routesOf, rule } from '../ledger/rule';

export const trendLabelInput = z.object({ date: calendarDate('Date'), text: line('Label', 60) });

export const trendLabelWrites = {
  'trend_label.create': rule({
    ...routesOf('trend_labels').create,
    permission: 'assess',
    body: trendLabelInput.extend({ patient_id: idSchema }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    apply: (step) =>
      step.ledger.insert('trend_labels', { ...step.body, ...newInChart(step, step.body.patient_id) }),
  }),

  'trend_label.delete': removal('trend_labels', 'assess'),
};
