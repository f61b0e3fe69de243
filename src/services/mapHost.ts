import type { Ref } from 'react';

export interface MapHostHandle {
  postMessage(text: string): void;
}

/** Props of the component that runs the map page and fills its parent. */
export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  onMessage(text: string): void;
}
