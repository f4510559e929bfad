import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

/** Android's back button would close a screen or a dialog behind the lock, so it does nothing. */
export function Cover({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
