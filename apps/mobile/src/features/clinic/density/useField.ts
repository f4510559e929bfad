import { fieldOf, type CloseUp, type HairCount } from '@dermomap/core';
import { useCalibrations } from '@/state/calibrations';

/** How much scalp a close-up shows. Until this device has the calibrations, a count keeps the scale that it has. */
export function useField(closeUp: CloseUp, count: HairCount | null | undefined): HairCount['field_mm'] {
  const calibrations = useCalibrations();
  return calibrations ? fieldOf(calibrations, closeUp) : (count?.field_mm ?? null);
}
