/**
 * Makes every wheel scroll the chart as it does on an iPad. Gesture Handler's web version ignores a
 * wheel with notches and moves a trackpad the wrong way, so each wheel event over the chart is
 * replaced by a trackpad event whose position has moved with the content.
 */
export function installWheelScrolling(): void {
  const position = { clientX: 0, clientY: 0 };

  function dispatchPosition(target: Element, canvasX: number): void {
    // Gesture Handler treats a multiple of 120 as a wheel with notches.
    const event = new WheelEvent('wheel', { ...position, bubbles: true });
    target.dispatchEvent(
      Object.defineProperties(event, { wheelDeltaY: { value: 1 }, offsetX: { value: canvasX } }),
    );
  }

  function replaceEvent(event: WheelEvent): void {
    const { target } = event;
    if (!event.isTrusted || !(target instanceof Element)) return;
    const canvas = target.closest('[data-testid="gantt-canvas"]');
    if (!canvas) return;
    const canvasX = event.clientX - canvas.getBoundingClientRect().left;
    event.preventDefault();
    event.stopPropagation();
    // The first event of a gesture only sets its origin.
    dispatchPosition(target, canvasX);
    position.clientX -= event.deltaX;
    position.clientY -= event.deltaY;
    dispatchPosition(target, canvasX);
  }

  addEventListener('wheel', replaceEvent, { capture: true, passive: false });
}
