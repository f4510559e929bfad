import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/** A call to the server that a double tap makes once. `isPending` changes only with the next drawing, too late for that. */
export function useSingleMutation<Reply, Asked = void>(
  send: (asked: Asked) => Promise<Reply>,
): UseMutationResult<Reply, Error, Asked> {
  const sending = useRef(false);
  const mutation = useMutation({ mutationFn: send, onSettled: () => (sending.current = false) });
  return {
    ...mutation,
    mutate(...call) {
      if (sending.current) return;
      sending.current = true;
      mutation.mutate(...call);
    },
  };
}
