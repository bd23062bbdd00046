import { useState } from 'react';

export interface DialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export interface Dialogs<Name> {
  open(name: Name): void;
  getProps(name: Name): DialogProps;
}

/** Tracks which one of a screen's bottom sheets is open. */
export function useDialogs<Name extends string>(
  initialName?: Name,
): Dialogs<Name> {
  const [openName, setOpenName] = useState(initialName);
  return {
    open: setOpenName,
    getProps: name => ({
      isVisible: name === openName,
      onClose: () =>
        setOpenName(current => (current === name ? undefined : current)),
    }),
  };
}
