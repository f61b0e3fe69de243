import type { View } from '../geometry/mercator';

export function createOverlayContext(parent: HTMLElement): CanvasRenderingContext2D {
  const canvas = parent.appendChild(document.createElement('canvas'));
  canvas.className = 'overlay';
  return canvas.getContext('2d')!;
}

/** Clears the canvas, matches it to the view's size and sets its units to CSS pixels. */
export function resetOverlay(context: CanvasRenderingContext2D, view: View): void {
  const { canvas } = context;
  const pixelRatio = window.devicePixelRatio;
  const width = Math.round(view.width * pixelRatio);
  const height = Math.round(view.height * pixelRatio);
  if (canvas.width !== width || canvas.height !== height) {
    canvas.width = width;
    canvas.height = height;
  }
  context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
  context.clearRect(0, 0, view.width, view.height);
  context.lineJoin = 'round';
  context.lineCap = 'round';
}
