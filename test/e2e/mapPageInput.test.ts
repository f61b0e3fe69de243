import { RIP_SITE } from '@/prediction/sites';

import { createLayersMessage, MAP_PAGE_URL } from '../../scripts/preview/openMapPage';
import { getScreenPoint, HEADS_CAMERA, openHeads } from './support/mapPage';

const OPEN_SEA = { lat: -38.36, lon: 144.64 };

const expectNear = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) });
const listMessageTypes = (page) =>
  page.evaluate(() => window.postedMessages.map(({ message }) => message.type));

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 3 });
  await page.mouse.up();
}

test('the page draws every base layer with no network request and no error', async () => {
  const { page, requestedUrls } = await openHeads(
    createLayersMessage({
      currentMode: 'color',
      isSeabedVisible: true,
      areDryingBanksVisible: true,
    }),
  );
  expect(requestedUrls).toEqual([]);
  expect(await listMessageTypes(page)).not.toContain('pageError');
});

test('an invalid message is reported and changes nothing', async () => {
  const { page, send, waitForMessage } = await openHeads();
  await send({ type: 'setSpots', spots: [{ id: 'a', name: 'No position' }] });
  expect(await waitForMessage('pageError')).toMatchObject({ isFatal: false });
  expect(await page.getByText('The Rip').count()).toBe(1);
});

test.each(['</script><b>', '<a href="#away">Reef</a>'])(
  'the spot name %s stays text, and a tap on it does not navigate',
  async (name) => {
    const spot = { id: 'a', kind: 'spot', name, isFollowed: true, ...OPEN_SEA };
    const { page, waitForMessage } = await openHeads({ type: 'setSpots', spots: [spot] });
    const label = page.getByText(name, { exact: true });
    expect(await label.evaluate((element) => element.childElementCount)).toBe(0);

    const { x, y } = await label.boundingBox();
    await page.touchscreen.tap(x + 10, y + 5);
    expect(await waitForMessage('tap')).toMatchObject({ targetId: 'a' });
    expect(page.url()).toBe(MAP_PAGE_URL);
  },
);

test("a tap beside a site's dot reports the site", async () => {
  const { page, waitForMessage } = await openHeads();
  const { x, y } = getScreenPoint(RIP_SITE);
  await page.touchscreen.tap(x - 12, y + 12);
  expect(await waitForMessage('tap')).toMatchObject({ targetId: RIP_SITE.id });
});

test('a tap on open water reports its position', async () => {
  const { page, waitForMessage } = await openHeads();
  const { x, y } = getScreenPoint(OPEN_SEA);
  await page.touchscreen.tap(x, y);
  expect(await waitForMessage('tap')).toMatchObject({
    position: expectNear(OPEN_SEA),
    targetId: null,
    isOnLand: false,
  });
});

test('a long press reports its position and is not also a tap', async () => {
  const { page, waitForMessage } = await openHeads();
  const { x, y } = getScreenPoint(RIP_SITE);
  await page.mouse.move(x, y);
  await page.mouse.down();
  const { position } = await waitForMessage('longPress');
  await page.mouse.up();
  expect(position).toEqual(expectNear(RIP_SITE));
  expect(await listMessageTypes(page)).not.toContain('tap');
});

test('dragging the pin reports where its tip ends', async () => {
  const { page } = await openHeads({ type: 'setDraftPin', position: HEADS_CAMERA });
  const [from, to] = [HEADS_CAMERA, OPEN_SEA].map(getScreenPoint);
  await dragPointer(page, { x: from.x, y: from.y - 30 }, { x: to.x, y: to.y - 30 });
  const messages = await page.evaluate(() => window.postedMessages.map(({ message }) => message));
  expect(messages.at(-1)).toEqual({
    type: 'dragSpot',
    position: expectNear(OPEN_SEA),
    isFinal: true,
  });
});

test('a camera far from the bays is brought back to them', async () => {
  const { send, waitForMessage } = await openHeads();
  await send({ type: 'setCamera', camera: { lat: -33.86, lon: 151.2, zoom: 12 } });
  const { camera } = await waitForMessage('cameraChanged');
  expect(camera).toMatchObject(expectNear({ lat: -37.8, lon: 145.6 }));
});
