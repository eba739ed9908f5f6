import { $sheets } from '../../packages/app/src/ui/sheets/present';

/** Escape dismisses the top sheet, as Android's Back button does. */
export function dismissSheetOnEscape() {
  const handleKeyDown = ({ key }: KeyboardEvent) => key === 'Escape' && $sheets.get().at(-1)?.dismiss();
  // In the capture phase, because react-native-web's text inputs stop the propagation of key events.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
