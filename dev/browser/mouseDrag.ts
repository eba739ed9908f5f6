/** In pixels. A shorter movement is a click. */
const DRAG_THRESHOLD = 6;

function findHorizontalScroller(event: Event): HTMLElement | undefined {
  return event
    .composedPath()
    .filter((target) => target instanceof HTMLDivElement)
    .find((element) => element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto');
}

/** A finger drags a horizontal list. A browser gives a mouse no way to scroll one that has no scroll bar. */
export function enableMouseDragScrolling() {
  let drag: { scroller: HTMLElement; startX: number; startScrollLeft: number; isActive: boolean } | undefined;

  document.addEventListener('mousedown', (event) => {
    const scroller = event.button === 0 ? findHorizontalScroller(event) : undefined;
    drag = scroller && { scroller, startX: event.clientX, startScrollLeft: scroller.scrollLeft, isActive: false };
  });

  document.addEventListener('mousemove', ({ clientX }) => {
    if (!drag) return;
    const distance = clientX - drag.startX;
    drag.isActive ||= Math.abs(distance) > DRAG_THRESHOLD;
    if (drag.isActive) drag.scroller.scrollLeft = drag.startScrollLeft - distance;
  });

  // The drag ends after the click that follows mouseup, which must not press the item under the pointer.
  document.addEventListener('mouseup', () => setTimeout(() => (drag = undefined)));
  document.addEventListener('click', (event) => drag?.isActive && event.stopPropagation(), { capture: true });
}
