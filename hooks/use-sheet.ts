import { useState } from 'react';

interface SheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** A sheet is mounted only while it is open, so each opening starts afresh. */
export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
