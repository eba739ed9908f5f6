import type { PropsWithChildren } from 'react';

import { useEffect, useRef, useState } from 'react';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';

import { $sheets } from '../../packages/app/src/ui/sheets/present';
import { Glyph } from './controls';

/** The handle has a strip of its own, where a phone has its status bar, so it covers nothing of the app. */
export function Drawer({ children }: PropsWithChildren) {
  const dialog = useRef<HTMLDialogElement>(null);
  const [isOpen, setIsOpen] = useState(false);

  // A question that the panel asks appears in the app, which the drawer would hide.
  useEffect(() => $sheets.listen(() => dialog.current?.close()), []);

  function open() {
    setIsOpen(true);
    dialog.current?.showModal();
  }

  return (
    <>
      <button className="handle" aria-haspopup="dialog" onClick={open}>
        <Glyph of={SlidersHorizontal} size="sm" />
        Developer panel
      </button>
      <dialog
        ref={dialog}
        className="drawer"
        aria-label="Developer panel"
        onClose={() => setIsOpen(false)}
        onClick={({ target, currentTarget }) => target === currentTarget && currentTarget.close()}
      >
        <form method="dialog">
          <button className="dismiss" aria-label="Hide the panel">
            <Glyph of={X} />
          </button>
        </form>
        {isOpen && children}
      </dialog>
    </>
  );
}
