import { joinUnits } from '@/ui/joinUnits';

test.each([
  ['Window 3:45 – 4:19 pm', 'Window 3:45 – 4:19_pm'],
  ['7.3 km · 1 h 15 min', '7.3_km · 1_h_15_min'],
  ['Fri 8 Jan, 8:10 am', 'Fri 8 Jan, 8:10_am'],
])('joins the units of "%s"', (text, expected) => {
  expect(joinUnits(text).replaceAll('\u00A0', '_')).toBe(expected);
});
