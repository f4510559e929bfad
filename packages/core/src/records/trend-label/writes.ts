import { z } from 'zod';
import { calendarDate, idSchema, line } from '../../values/fields';
import { refuseImpossibleDate } from '../ledger/dates';
import { newInChart, removal, routesOf, rule } from '../ledger/rule';

const trendLabelInput = z.object({ date: calendarDate('Date'), text: line('Label', 60) });

export const trendLabelWrites = {
  'trend_label.create': rule({
    ...routesOf('trend_labels').create,
    permission: 'assess',
    body: trendLabelInput.extend({ patient_id: idSchema }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    apply: (step) => {
      const { ledger, body } = step;
      refuseImpossibleDate(step, body.patient_id, 'date', 'Date', body.date);
      ledger.insert('trend_labels', { ...body, ...newInChart(step, body.patient_id) });
    },
  }),

  'trend_label.delete': removal('trend_labels', 'assess'),
};
