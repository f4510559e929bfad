import { z } from 'zod';
import { date, inChart } from '../ledger/columns';

export const trendLabelSchema = z.object({ ...inChart, date, text: z.string() });
export type TrendLabel = z.infer<typeof trendLabelSchema>;

declare module '../ledger/rows' {
  interface Rows {
    trend_labels: TrendLabel;
  }
}
