import { parseBuoyFile } from '../../scripts/waves/buoyRecords';
import { createWavesReport } from '../../scripts/waves/createWavesReport';
import { scoreBuoys, scoreErrors } from '../../scripts/waves/scoreBuoys';
import { createUniformTidalModel, loadBundledFetchTable } from '../support/tidalModels';

// At 06:00 UTC the ebb runs south at 2 m/s.
const MODEL = createUniformTidalModel({ east: {}, north: { S2: [2, 0] }, floodDirectionDeg: 0 });
const TABLE = loadBundledFetchTable();

describe('predict-waves', () => {
  const AT_THE_RIP = '--lat=-38.303 --lon=144.626 --time 2027-03-10T06:00Z';
  const createReport = (args: string) => createWavesReport(MODEL, TABLE, args.split(' '));

  it('reports the wind sea alone by default', () => {
    expect(createReport(`${AT_THE_RIP} --wind-kn 15 --wind-from 200`)).toEqual({
      heightM: expect.any(Number),
      periodS: expect.any(Number),
      fetchKm: expect.closeTo(100, -1),
      isWindAgainstCurrent: true,
    });
  });

  it('adds a given swell', () => {
    const swell = '--swell-height-m 2 --swell-period-s 13 --swell-from 210';
    const report = createReport(`${AT_THE_RIP} --wind-kn 0 --wind-from 0 ${swell}`);
    expect(report.heightM).toBeGreaterThan(2);
    expect(report.periodS).toBe(13);
  });

  it.each([
    [`${AT_THE_RIP} --wind-from 0`, '--wind-kn is required.'],
    [`${AT_THE_RIP} --wind-kn 5 --wind-from 361`, '--wind-from must be a number from 0 to 360'],
    [`${AT_THE_RIP} --wind-kn 5 --wind-from 0 --swell-height-m 2`, 'Give all of --swell-height-m'],
    ['--lat=0 --lon=0 --time 2027-03-10 --wind-kn 5 --wind-from 0', 'No current data here.'],
  ])('rejects %s', (args, message) => {
    expect(() => createReport(args)).toThrow(message);
  });
});

describe('validate-waves', () => {
  // These rows exercise the parser; they are not measurements.
  const TEXT = [
    'Time,Hsig,Tp,WindSpeed,WindDirect',
    '2027-03-10T03:00:00Z,0.5,3,0,180',
    '1804669200,0.3,3,0,180',
    '2027-03-10T04:00:00Z,-9999,3,5,180',
    '2027-03-10T05:00:00Z,0.5,3,,180',
  ].join('\n');

  it('computes bias, RMSE and scatter index', () => {
    expect(scoreErrors([2, 1], [1, 4])).toEqual({ bias: -1, rmse: 2.236, scatterIndex: 0.894 });
  });

  it('reads ISO and Unix times, and counts rows with a missing value', () => {
    expect(parseBuoyFile('data/mt_eliza-2027.csv', TEXT)).toMatchObject({
      buoy: { name: 'Mt Eliza' },
      records: [{ timeMs: Date.UTC(2027, 2, 10, 3) }, { timeMs: Date.UTC(2027, 2, 10, 9) }],
      skippedCount: 2,
    });
  });

  it('scores the files of one buoy together', () => {
    const files = ['central-1.csv', 'rosebud.csv', 'central-2.csv'].map((name) =>
      parseBuoyFile(name, TEXT),
    );
    expect(scoreBuoys(MODEL, TABLE, files)).toMatchObject([
      { buoy: 'Central', recordCount: 4, heightM: { bias: -0.4 } },
      { buoy: 'Rosebud', recordCount: 2 },
    ]);
  });

  it('rejects a file that names no buoy', () => {
    expect(() => parseBuoyFile('records.csv', TEXT)).toThrow('must contain one of these buoys');
  });

  it('rejects a file without wind', () => {
    expect(() => parseBuoyFile('central.csv', 'time,hsig,tp\n2027-03-10,1,4')).toThrow(
      'has no row with valid values',
    );
  });
});
