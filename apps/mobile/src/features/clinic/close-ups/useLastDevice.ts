import { useLocalDraft } from '@/state';
import type { Details } from './DetailFields';

type Device = Omit<Details, 'label'>;

/** The magnification and device note last used here. A note is free text, so it is kept encrypted. */
export function useLastDevice(): [Device, (device: Device) => void] {
  const { draft, save } = useLocalDraft<Device>('close-up-device');
  // The close-up itself is stored by now, and forgetting its device loses nothing.
  return [draft ?? { magnification: null, device_note: '' }, (device) => void save(device).catch(() => {})];
}
