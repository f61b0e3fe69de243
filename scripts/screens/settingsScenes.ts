import type { Page } from 'playwright-core';

import type { Scene } from './scene';

function pressAndWait(buttonName: string, resultText: string): Scene['prepare'] {
  return async (page: Page) => {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByText(resultText).scrollIntoViewIfNeeded();
  };
}

export const SETTINGS_SCENES: Scene[] = [
  { name: 'first-launch', route: '/', parameters: { disclaimer: 'pending' } },
  { name: 'menu', route: '/menu' },
  { name: 'settings', route: '/settings' },
  { name: 'disclaimer', route: '/disclaimer' },
  { name: 'privacy', route: '/privacy' },
  { name: 'about', route: '/about' },
  { name: 'unknown-route', route: '/no-such-page' },
  { name: 'render-error', route: '/', parameters: { data: 'unreadable' } },
  { name: 'paywall', route: '/paywall?feature=weather' },
  { name: 'paywall-purchased', route: '/paywall', prepare: pressAndWait('Subscribe', 'Thank you') },
  {
    name: 'paywall-cancelled',
    route: '/paywall?billing=cancel',
    prepare: pressAndWait('Subscribe', 'Purchase cancelled'),
  },
  {
    name: 'paywall-nothing-to-restore',
    route: '/paywall',
    prepare: pressAndWait('Restore', 'No active subscription'),
  },
  { name: 'paywall-offline', route: '/paywall?billing=offline' },
  { name: 'paywall-unavailable', route: '/paywall?billing=unavailable' },
  { name: 'paywall-subscribed', route: '/paywall?tier=complete' },
  { name: 'paywall-lapsed', route: '/paywall?tier=lapsed' },
];
