/** Matches the long press of the charts' scrub gesture. */
const LONG_PRESS_MS = 250;
const SCRUB_AREA_SELECTOR = '[style*="touch-action: pan-y"]:has(canvas)';

/**
 * On a phone, an active gesture stops the enclosing scroll view. Gesture Handler's web build cannot do that, so without
 * this the browser would take over a vertical drag after a long press and scroll instead of scrubbing.
 */
export function blockScrollAfterLongPress() {
  let isLongPress = false;
  let timeoutId: number | undefined;

  document.addEventListener('touchstart', ({ target }) => {
    isLongPress = false;
    clearTimeout(timeoutId);
    if (target instanceof Element && target.closest(SCRUB_AREA_SELECTOR)) {
      timeoutId = window.setTimeout(() => (isLongPress = true), LONG_PRESS_MS);
    }
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      clearTimeout(timeoutId);
      if (isLongPress && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
