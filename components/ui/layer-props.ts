import type { ReactNode } from 'react';

export interface LayerProps {
  label: string;
  /** Hears Escape, and Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}
