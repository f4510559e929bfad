import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from '@/state/motion';
import type { OverlayProps } from './overlayProps';

/** Browsers stack these by themselves, and keep the focus in the topmost. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal transparent aria-label={label} animationType={animation} onRequestClose={onClose}>
      <View style={{ flex: 1 }}>{children}</View>
    </Modal>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
