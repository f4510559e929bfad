import { FiberProvider, useContextBridge } from 'its-fine';
import { useEffect, useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';
import { motion } from '@/constants';
import type { OverlayProps } from './overlayProps';

// A phone's own modal is of no use here. iOS presents one at a time, so a question over a dialog would never show,
// and it stands above the cover that hides the app in the app switcher.

const useLayers = create<{ layers: ReadonlyMap<string, ReactElement> }>(() => ({ layers: new Map() }));

function changeLayers(change: (layers: Map<string, ReactElement>) => unknown): void {
  const layers = new Map(useLayers.getState().layers);
  change(layers);
  useLayers.setState({ layers });
}

/** Covers the whole app, above any overlay that opened before it. Its content keeps the contexts of this place. */
export function Overlay({ label, onClose, children }: OverlayProps): null {
  const id = useId();
  const Contexts = useContextBridge();
  const close = useRef(onClose);

  // A layout effect, so that a field inside has its new text before the next key arrives.
  useLayoutEffect(() => {
    close.current = onClose;
    const layer = (
      <Animated.View
        role="dialog"
        aria-label={label}
        entering={FadeIn.duration(motion.quick)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Contexts>{children}</Contexts>
      </Animated.View>
    );
    changeLayers((layers) => layers.set(id, layer));
  });
  useLayoutEffect(() => () => changeLayers((layers) => layers.delete(id)), [id]);

  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close.current();
      return true;
    });
    return () => back.remove();
  }, []);
  return null;
}

/** Draws every overlay above its children. A screen reader reaches only the topmost. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const layers = [...useLayers((state) => state.layers)];
  return (
    <GestureHandlerRootView style={styles.fill}>
      <FiberProvider>
        <View aria-hidden={layers.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {layers.map(([id, layer], at) => (
          <View
            key={id}
            aria-hidden={at < layers.length - 1}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {layer}
          </View>
        ))}
      </FiberProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
