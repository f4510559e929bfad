import type { Calibration } from '@dermomap/core';
import { useServerQuery } from './server';
import { useCan } from './session';

/** The practice's dermatoscope calibrations, kept on the device for counting offline. */
export function useCalibrations(): Calibration[] | undefined {
  const enabled = useCan('view_record');
  return useServerQuery<Calibration[]>('/calibrations', { all: true, keep: true, enabled }).data;
}
