interface Guard {
  mayLeave(): Promise<boolean>;
  released(): boolean;
  /** The history entry of the guarded screen. */
  entry?: { state: unknown; href: string; pathname: string };
}

const guards = new Set<Guard>();
const standing = (): Guard | undefined => [...guards].filter((guard) => !guard.released()).at(-1);

// Added on loading, so that it hears of Back and Forward before the router does.
addEventListener('popstate', (event) => {
  const guard = standing();
  if (!guard?.entry || location.pathname === guard.entry.pathname) return;
  event.stopImmediatePropagation();
  // The browser has already moved. This puts the screen back, one step after where the user was going.
  history.pushState(guard.entry.state, '', guard.entry.href);
  void guard.mayLeave().then((leave) => {
    if (!leave) return;
    guards.clear();
    history.back();
  });
});

addEventListener('beforeunload', (event) => {
  if (standing()) event.preventDefault();
});

export function guardLeaving(mayLeave: () => Promise<boolean>, released: () => boolean): () => void {
  const guard: Guard = { mayLeave, released };
  guards.add(guard);
  // On a screen that has only just opened, the router has yet to write its address.
  const timer = setTimeout(
    () => (guard.entry = { state: history.state, href: location.href, pathname: location.pathname }),
  );
  return () => {
    clearTimeout(timer);
    guards.delete(guard);
  };
}
