import { Marker, type Map as MapLibreMap } from 'maplibre-gl';

import type { Position } from '@/prediction/geometry';

import { postToApp } from '../bridge';

const PIN_SVG = `<svg width="56" height="60" viewBox="-28 -60 56 60">
<path d="M0-2C-4-13-15-20-15-32a15 15 0 0 1 30 0C15-20 4-13 0-2z"/><circle cy="-32" r="5.5"/></svg>`;

/** Creates the draggable pin of a spot being edited, and returns its position setter. */
export function createDraftPin(map: MapLibreMap): (position: Position | null) => void {
  const element = document.createElement('div');
  element.className = 'draft-pin';
  element.setAttribute('aria-label', 'Spot position');
  element.innerHTML = PIN_SVG;
  const marker = new Marker({ element, anchor: 'bottom', draggable: true });
  let isDragging = false;

  function reportDrag(isFinal: boolean): void {
    isDragging = !isFinal;
    const { lat, lng } = marker.getLngLat();
    postToApp({ type: 'dragSpot', position: { lat, lon: lng }, isFinal });
  }
  marker.on('drag', () => reportDrag(false));
  marker.on('dragend', () => reportDrag(true));

  return (position) => {
    if (position === null) {
      isDragging = false;
      marker.remove();
      return;
    }
    // During a drag the app echoes positions that the finger has already left.
    if (isDragging) return;
    marker.setLngLat([position.lon, position.lat]);
    if (!element.isConnected) marker.addTo(map);
  };
}
