import { useRef, useState } from 'react';
import {
  pickFile,
  preparePhoto,
  type ImportSource,
  type PickedFile,
  type PreparedPhoto,
} from '@/services/import';

export interface Shot {
  /** Taken or imported, and waiting for review. */
  photo: PreparedPhoto | undefined;
  busy: boolean;
  /** Why the last try gave no photo. */
  problem: unknown;
  take: (get: () => Promise<PickedFile | null> | undefined) => void;
  importFrom: (source: ImportSource) => void;
  clear: () => void;
}

/** One photo on its way from the camera or a picker to its review. */
export function useShot(): Shot {
  const [photo, setPhoto] = useState<PreparedPhoto>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<unknown>();
  const latest = useRef(0);

  const take = async (get: () => Promise<PickedFile | null> | undefined): Promise<void> => {
    const attempt = ++latest.current;
    setProblem(undefined);
    setBusy(true);
    try {
      const file = await get();
      const prepared = file ? await preparePhoto(file) : undefined;
      if (attempt === latest.current) setPhoto(prepared);
    } catch (error) {
      if (attempt === latest.current) setProblem(error);
    } finally {
      if (attempt === latest.current) setBusy(false);
    }
  };

  return {
    photo,
    busy,
    problem,
    take: (get) => void take(get),
    importFrom: (source) => void take(() => pickFile(source)),
    clear: () => setPhoto(undefined),
  };
}
