import type { ReactNode } from 'react';

export interface OverlayProps {
  /** Its name, for a screen reader. */
  label: string;
  /** Called by Escape and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}
