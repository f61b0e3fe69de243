import { formatCompassAbbreviation, formatCompassName } from '@/units/direction';
import { formatDistance, formatHeight } from '@/units/length';
import { convertKnotsToMps, formatSpeed, formatSpeedLimit } from '@/units/speed';

test('one knot is 1852 metres an hour', () => {
  expect(convertKnotsToMps(1) * 3600).toBeCloseTo(1852);
});

test('an ebb speed is formatted without its sign', () => {
  expect(formatSpeed(-1.03, 'kn')).toBe('2.0 kn');
});

test('a limit in m/s keeps two decimals', () => {
  expect(formatSpeedLimit(convertKnotsToMps(0.5), 'm/s')).toBe('0.26 m/s');
});

test.each([
  [359, 'north'],
  [200, 'south'],
  [-45, 'north-west'],
])('%i degrees is %s', (directionDeg, expected) => {
  expect(formatCompassName(directionDeg)).toBe(expected);
});

test('225 degrees abbreviates to SW', () => {
  expect(formatCompassAbbreviation(225)).toBe('SW');
});

test.each([
  [850, '850 m'],
  [999.7, '1.0 km'],
  [120_400, '120 km'],
])('%d metres is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test('a height that rounds to zero has no minus sign', () => {
  expect(formatHeight(-0.02)).toBe('0.0 m');
});
