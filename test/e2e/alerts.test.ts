import { openApp } from './support/openApp';

test('an alert that falls due shows a banner, and a tap opens its site', async () => {
  const { page } = await openApp('/', {
    parameters: { tier: 'currents', panel: 'shown' },
    records: { follows: { 'popes-eye': { isAlertEnabled: true } } },
  });
  await page.getByRole('button', { name: 'Open dev panel' }).click();
  await page.getByRole('button', { name: 'Advance to the next alert' }).click();
  await page
    .getByRole('alert')
    .getByText(/Melbourne time/)
    .click();
  await page.getByRole('heading', { name: "Pope's Eye" }).waitFor();
  expect(new URL(page.url()).pathname).toBe('/site/popes-eye');
});
