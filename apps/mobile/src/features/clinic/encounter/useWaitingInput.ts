import { useStore } from 'zustand';
import { routes } from '@/constants';
import { useEngine } from '@/state/engine';

/** Photos in review and a typed addendum that this device holds for an encounter. Each has the address to go back to. */
export function useWaitingInput(patientId: string, encounterId: string): { title: string; route: string }[] {
  const screens = [
    routes.capture(patientId, encounterId, ''),
    routes.newCloseUp(patientId, encounterId),
    routes.addendum(patientId, encounterId),
  ];
  return useStore(useEngine().drafts.unsaved).flatMap(({ title, route }) =>
    route && screens.some((screen) => route.startsWith(screen)) ? { title, route } : [],
  );
}
