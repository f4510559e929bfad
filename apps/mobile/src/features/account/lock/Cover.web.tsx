import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Dialogs lie outside the app's root, and one may open after the lock. What is hidden takes no focus or keys. */
const HIDE =
  ':is(#behind-lock, body > :not(#root)), :is(#behind-lock, body > :not(#root)) * { visibility: hidden !important }';

export function Cover({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    // Escape would close a dialog behind the lock.
    const hold = (event: KeyboardEvent): void => void (event.key === 'Escape' && event.stopPropagation());
    window.addEventListener('keyup', hold, true);
    return () => window.removeEventListener('keyup', hold, true);
  }, []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <style>{HIDE}</style>
      {children}
    </View>
  );
}
