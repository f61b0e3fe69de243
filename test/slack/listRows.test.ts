import { createSlackListRows } from '@/slack/listRows';

const SITE = { id: 'site', kind: 'site', bay: 'PP', isHidden: false, isFollowed: false };

test.each([
  [5, null],
  [6, 'PP'],
])('with %i spots, the first section is that of bay %s', (spotCount, expectedBay) => {
  const spots = Array.from({ length: spotCount }, (_, index) => ({
    id: `spot ${index}`,
    kind: 'spot',
    bay: null,
    isHidden: false,
    isFollowed: true,
  }));
  const [firstRow] = createSlackListRows([SITE, ...spots], false);
  expect(firstRow).toMatchObject({ type: 'heading', bay: expectedBay });
});
