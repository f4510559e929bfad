import { useMutation } from '@tanstack/react-query';
import { saveFile } from '@/services/files';
import { useApi, useSent } from '@/state';

export interface FileRequest {
  /** Whose unsent work must reach the server first. Without one, everyone's. */
  patientId?: string;
  path: string;
  /** Sent by POST, for what must not stand in an address. */
  body?: object;
  /** With its extension, and no patient's name. */
  fileName: string;
}

interface Exporter<Result> {
  run(onDone?: (result: Result) => void): void;
  busy: boolean;
  error: Error | null;
}

/** Every export goes through here: the server makes it, so it must first have all that the screen shows. */
export function useExport<Result>(
  patientId: string | undefined,
  make: () => Promise<Result>,
): Exporter<Result> {
  const sent = useSent();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sent(patientId).then(make),
    gcTime: 0,
  });
  return { run: (onSuccess) => mutate(undefined, { onSuccess }), busy: isPending, error };
}

export function useFileExport({ patientId, path, body, fileName }: FileRequest): Exporter<void> {
  const api = useApi();
  return useExport(patientId, async () => saveFile(await api.stream(path, body), fileName));
}
