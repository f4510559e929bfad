import { createContext, useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

interface Veil {
  revealed: ReadonlySet<string>;
  reveal: (ids: string[]) => void;
}

const VeilContext = createContext<Veil | null>(null);

/** While `on`, each photo inside stays hidden, and unfetched, until it is tapped. */
export function PhotoVeil({ on, children }: { on: boolean; children: ReactNode }): ReactElement {
  const [revealed, setRevealed] = useState<ReadonlySet<string>>(new Set());
  if (!on && revealed.size > 0) setRevealed(new Set());
  const veil = useMemo<Veil>(
    () => ({ revealed, reveal: (ids) => setRevealed((before) => new Set([...before, ...ids])) }),
    [revealed],
  );
  return <VeilContext value={on ? veil : null}>{children}</VeilContext>;
}

/** Whether any of these photos is hidden, and a way to show them all. */
export function useVeil(...ids: string[]): { veiled: boolean; reveal: () => void } {
  const veil = useContext(VeilContext);
  return {
    veiled: veil !== null && ids.some((id) => !veil.revealed.has(id)),
    reveal: () => veil?.reveal(ids),
  };
}
