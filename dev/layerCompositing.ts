const LAYER_TEST_IDS = ['row-layer', 'scroll-indicator'];

/**
 * A phone moves a transformed view without painting it again. The browser does so only for an
 * element with `will-change`, which React Native's styles cannot express. Only the benchmark uses
 * this, because Chromium can rasterize such a layer at a low resolution after a zoom.
 */
export function compositeScrollLayers(): void {
  const selector = LAYER_TEST_IDS.map((testId) => `[data-testid="${testId}"]`).join();
  const style = document.createElement('style');
  style.textContent = `${selector} { will-change: transform, opacity; }`;
  document.head.append(style);
}
