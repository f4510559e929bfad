import type { Chart, Instrument } from '@dermomap/core';

export interface ChartWithInstruments {
  chart: Chart;
  instruments: Instrument[];
  /** The patient's name, birth date and chart number. */
  subtitle: string;
}
