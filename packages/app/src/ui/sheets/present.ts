import type { ReactNode } from 'react';

import { Keyboard } from 'react-native';
import { atom } from 'nanostores';

export interface OpenSheet {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

export const $sheets = atom<OpenSheet[]>([]);
let lastId = 0;

/**
 * Shows a `Sheet` or a `Cover` over the app, and resolves with what it is closed with: nothing if it is dismissed.
 * These are ordinary views. iOS cannot present a picker or a second modal while a native modal is leaving.
 */
export function present<Result = never>(render: (close: (result?: Result) => void) => ReactNode) {
  Keyboard.dismiss();
  return new Promise<Result | undefined>((resolve) => {
    const id = ++lastId;
    function close(result?: Result) {
      $sheets.set($sheets.get().filter((sheet) => sheet.id !== id));
      resolve(result);
    }
    $sheets.set([...$sheets.get(), { id, content: render(close), dismiss: () => close() }]);
  });
}
