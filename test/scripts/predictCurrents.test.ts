import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createCurrentsReport } from '../../scripts/currents/createCurrentsReport';
import { createUniformTidalModel } from '../support/tidalModels';

const MODEL = createUniformTidalModel({ east: { S2: [1, 0] }, level: { mean: 1, S2: [0.5, 90] } });
const RANGE = '--from 2027-03-10T00:00Z --to 2027-03-10T07:00Z';
const createReport = (args: string, model = MODEL) => createCurrentsReport(model, args.split(' '));

it('reports a position in the documented shape', () => {
  expect(createReport(`--lat=-38.1 --lon=144.85 ${RANGE}`)).toEqual([
    {
      id: null,
      lat: -38.1,
      lon: 144.85,
      current: { speedKn: 1.944, directionDeg: 90 },
      slacks: [
        {
          time: '2027-03-10T03:00:00.000Z',
          type: 'floodToEbb',
          windowStart: '2027-03-10T02:30:12.000Z',
          windowEnd: '2027-03-10T03:29:48.000Z',
        },
      ],
      peaks: [
        { time: '2027-03-10T00:00:00.000Z', signedSpeedKn: 1.944 },
        { time: '2027-03-10T06:00:00.000Z', signedSpeedKn: -1.944 },
      ],
      tides: [{ time: '2027-03-10T03:00:00.000Z', type: 'high', heightM: 1.5 }],
    },
  ]);
});

it('reports every site for "all"', () => {
  expect(createReport(`--site all ${RANGE}`)).toHaveLength(14);
});

it('gives null for a window edge that does not exist', () => {
  const [{ slacks }] = createReport(`--site the-rip ${RANGE} --limit 2`);
  expect(slacks[0]).toMatchObject({ windowStart: null, windowEnd: null });
});

it('does not list a lull as a turn', () => {
  const eddy = createUniformTidalModel({ east: { mean: 0.6, S2: [0.5, 0] } });
  expect(createReport(`--site the-rip ${RANGE}`, eddy)[0].slacks).toEqual([]);
});

it('accepts a zone offset, fractional seconds and a date alone', () => {
  expect(
    createReport('--site the-rip --from 2027-03-10T11:00:00.000+11:00 --to 2027-03-11'),
  ).toEqual(createReport('--site the-rip --from 2027-03-10T00:00Z --to 2027-03-11T00:00Z'));
});

it.each([
  [RANGE, 'Give either --site, or both --lat and --lon.'],
  [`--lat=-38.1 ${RANGE}`, 'Give either --site, or both --lat and --lon.'],
  [`--site all --lat=-38.1 --lon=145 ${RANGE}`, 'Give either --site'],
  [`--site rip ${RANGE}`, '--site must be "all" or one of the-rip,'],
  [`--lat=south --lon=145 ${RANGE}`, '--lat must be a number from -90 to 90; received "south".'],
  [`--lat= --lon=145 ${RANGE}`, '--lat must be a number'],
  [`--lat=-33.8 --lon=151.2 ${RANGE}`, 'No current data here.'],
  [`--site all ${RANGE} --limit 0`, '--limit must be a number from 0.1 to 2'],
  [`--site all ${RANGE} --depth 3`, "Unknown option '--depth'"],
  ['--site all --to 2027-03-10', '--from is required.'],
  [
    '--site all --from 2027-03-10T09:00 --to 2027-03-11',
    '--from must be an ISO 8601 time with a zone',
  ],
  ['--site all --from 2027-02-30 --to 2027-03-11', '--from must be an ISO 8601 time'],
  ['--site all --from 2027-03-11 --to 2027-03-10', '--to must not be before --from.'],
  ['--site all --from 2027-01-01 --to 2127-01-01', 'the limit is 3660.'],
])('rejects %s', (args, message) => {
  expect(() => createReport(args)).toThrow(message);
});

describe('the command', () => {
  const runCommand = (args: string) =>
    promisify(execFile)('npm', ['run', '-s', 'predict-currents', '--', ...args.split(' ')]);

  it('prints only JSON', async () => {
    const { stdout } = await runCommand(`--site the-rip ${RANGE}`);
    expect(JSON.parse(stdout)).toMatchObject([{ id: 'the-rip' }]);
  });

  it('prints an error on stderr and exits with 1', async () => {
    await expect(runCommand(`--lat=0 --lon=0 ${RANGE}`)).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: 'No current data here.\n',
    });
  });
});
