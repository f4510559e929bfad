import { useRef, useState } from 'react';
import {
  pickFile,
  preparePhoto,
  type ImportSource,
  type PickedFile,
  type PreparedPhoto,
} from '@/services/import';

type GetFile = () => Promise<PickedFile | null> | undefined;

export interface Shot {
  busy: boolean;
  /** Why the last try gave no photo. */
  problem: unknown;
  take: (get: GetFile) => void;
  importFrom: (source: ImportSource) => void;
}

/** One photo on its way from the camera or a picker to its review. */
export function useShot(onPhoto: (photo: PreparedPhoto) => void): Shot {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<unknown>();
  const latest = useRef(0);

  const take = async (get: GetFile): Promise<void> => {
    const attempt = ++latest.current;
    setProblem(undefined);
    setBusy(true);
    try {
      const file = await get();
      const prepared = file && (await preparePhoto(file));
      if (prepared && attempt === latest.current) onPhoto(prepared);
    } catch (error) {
      if (attempt === latest.current) setProblem(error);
    } finally {
      if (attempt === latest.current) setBusy(false);
    }
  };

  return {
    busy,
    problem,
    take: (get) => void take(get),
    importFrom: (source) => void take(() => pickFile(source)),
  };
}
