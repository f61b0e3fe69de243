import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../preview/openPreview';

/** One state of one screen, as `npm run capture-screens` renders it. */
export interface Scene extends Pick<PreviewOptions, 'parameters' | 'records'> {
  name: string;
  route: string;
  /** Brings the opened route into the state, and resolves when it is visible. */
  prepare?(page: Page): Promise<unknown>;
}
