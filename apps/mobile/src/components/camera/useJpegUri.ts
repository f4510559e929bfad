import { useEffect, useState } from 'react';
import { releaseUri, uriOf } from '@/services/sync/photos/uri';

/** An address for a JPEG in memory, good while the caller is on screen. */
export function useJpegUri(jpeg: Uint8Array | null): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!jpeg) return;
    const made = uriOf(jpeg);
    setUri(made);
    return () => releaseUri(made);
  }, [jpeg]);
  return jpeg ? uri : undefined;
}
