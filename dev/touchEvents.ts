/**
 * After a tap, the browser synthesizes mouse events at the same position. When the tap has opened
 * another screen, they would activate a control on that screen, so they are discarded.
 */
export function discardRetargetedMouseEvents(): void {
  let touchedCanvas: Element | null = null;

  function recordTouch({ pointerType, target }: PointerEvent): void {
    const isTouch = pointerType === 'touch' && target instanceof Element;
    touchedCanvas = isTouch ? target.closest('[data-testid="gantt-canvas"]') : null;
  }

  function discardRetargetedEvent(event: MouseEvent): void {
    if (!touchedCanvas || !event.isTrusted || event.composedPath().includes(touchedCanvas)) return;
    event.preventDefault();
    event.stopPropagation();
  }

  addEventListener('pointerdown', recordTouch, { capture: true });
  addEventListener('mousedown', discardRetargetedEvent, { capture: true });
  addEventListener('click', discardRetargetedEvent, { capture: true });
}
