import type { Instrument } from '@dermomap/core';
import { useMutation } from '@tanstack/react-query';
import { useApi, useInstruments } from '@/state';

type Action = 'approve' | 'revise';

/** The clinical lead's calls on one version. They need a connection, and end once the device has the result. */
export function useInstrumentAction({ code, version }: Instrument): {
  act(action: Action, body?: object): Promise<void>;
  busy: boolean;
} {
  const api = useApi();
  const { refetch } = useInstruments();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: ([action, body]: [Action, object?]) =>
      api.post(`/instruments/${code}/versions/${version}/${action}`, body).then(refetch),
  });
  return { act: (...call) => mutateAsync(call), busy: isPending };
}
