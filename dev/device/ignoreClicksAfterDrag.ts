const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends with a click, which a swipe on a touch screen does not. */
export function ignoreClicksAfterDrag(): void {
  let pressPosition = {x: 0, y: 0};

  function recordPress({x, y}: PointerEvent) {
    pressPosition = {x, y};
  }

  function filterClick(event: MouseEvent) {
    const isKeyboardClick = event.detail === 0;
    const distance = Math.hypot(event.x - pressPosition.x, event.y - pressPosition.y);
    if (!isKeyboardClick && distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  document.addEventListener('pointerdown', recordPress, {capture: true});
  document.addEventListener('click', filterClick, {capture: true});
}
