import {
  advanceStep,
  createShallowWaterState,
  getEastVelocityMps,
} from '../../../pipeline/solver/shallowWater';

const GRAVITY = 9.81;
const STEP_S = 20;

/** A rectangular basin inside a ring of land. `getDepth` takes wet column and row numbers. */
function createBasin({
  widths,
  heights = [200],
  getDepth,
  manning = 0,
  openColumns = [],
  coriolis = 0,
}) {
  const columnCount = widths.length + 2;
  const getIndex = (column, row = 0) => (row + 1) * columnCount + column + 1;
  const depthsM = new Float64Array(columnCount * (heights.length + 2)).fill(NaN);
  heights.forEach((_, row) =>
    widths.forEach((__, column) => (depthsM[getIndex(column, row)] = getDepth(column, row))),
  );
  const state = createShallowWaterState({
    columnWidthsM: Float64Array.from([100, ...widths, 100]),
    rowHeightsM: Float64Array.from([100, ...heights, 100]),
    depthsM,
    westFaceDepthsM: depthsM.map((depth, index) => (depth + depthsM[index - 1]) / 2),
    southFaceDepthsM: depthsM.map((depth, index) => (depth + depthsM[index - columnCount]) / 2),
    manningCoefficients: depthsM.map(() => manning),
    boundaryIndexes: Int32Array.from(
      openColumns.flatMap((column) => heights.map((_, row) => getIndex(column, row))),
    ),
    coriolisPerS: coriolis,
    stepS: STEP_S,
  });
  return { state, getIndex };
}

function advanceState(state, durationS, getBoundaryLevels = () => [], onStep = () => {}) {
  for (let timeS = STEP_S; timeS <= durationS; timeS += STEP_S) {
    advanceStep(state, getBoundaryLevels(timeS));
    onStep(timeS);
  }
}

const repeatValue = (count, value) => Array(count).fill(value);
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

test('a tide in a closed channel of stretched cells is the standing wave cos(kx) / cos(kL)', () => {
  const widths = Array.from({ length: 60 }, (_, column) => 300 * 1.03 ** column);
  const { state, getIndex } = createBasin({ widths, getDepth: () => 10, openColumns: [0] });
  const periodS = 44_640;
  const frequency = (2 * Math.PI) / periodS;
  const waveNumber = frequency / Math.sqrt(GRAVITY * 10);
  const getRamp = (timeS) => (1 - Math.cos(Math.PI * Math.min(1, timeS / (4 * periodS)))) / 2;
  let amplitude = 0;

  advanceState(
    state,
    6 * periodS,
    (timeS) => [0.01 * getRamp(timeS) * Math.sin(frequency * timeS)],
    (timeS) => {
      if (timeS <= 4 * periodS) return;
      amplitude += (state.levelsM[getIndex(59)] * Math.sin(frequency * timeS) * STEP_S) / periodS;
    },
  );

  const length = sumValues(widths) - widths[0] / 2;
  const expected = (0.01 * Math.cos((waveNumber * widths[59]) / 2)) / Math.cos(waveNumber * length);
  expect(amplitude / expected).toBeCloseTo(1, 2);
});

describe('a wave that runs up a beach in a closed basin', () => {
  const widths = Array.from({ length: 30 }, (_, column) => 100 + 3 * column);
  const heights = [100, 120, 150, 180];

  function createBeach() {
    const basin = createBasin({
      widths,
      heights,
      getDepth: (column, row) => 5 - 0.2 * column + 0.05 * row,
      manning: 0.025,
      coriolis: -9e-5,
    });
    heights.forEach((_, row) => {
      for (let column = 0; column < 8; column++) {
        basin.state.levelsM[basin.getIndex(column, row)] = 1.5;
      }
    });
    const getWaterDepth = (column, row) => {
      const index = basin.getIndex(column, row);
      return basin.state.levelsM[index] + basin.state.grid.depthsM[index];
    };
    return { ...basin, getWaterDepth };
  }

  test('conserves volume', () => {
    const { state, getWaterDepth } = createBeach();
    const getVolume = () =>
      sumValues(
        heights.flatMap((height, row) =>
          widths.map((width, column) => width * height * getWaterDepth(column, row)),
        ),
      );
    const initialVolume = getVolume();

    advanceState(state, 7200);

    expect(getVolume() / initialVolume).toBeCloseTo(1, 7);
  });

  test('wets a dry cell and drains it again', () => {
    const { state, getWaterDepth } = createBeach();
    const depths = [];

    advanceState(state, 7200, undefined, () => depths.push(getWaterDepth(27, 0)));

    expect(depths[0]).toBe(0);
    expect(Math.max(...depths)).toBeGreaterThan(0.1);
    expect(Math.abs(depths.at(-1))).toBeLessThan(0.05);
  });
});

test('water at rest beside a dry bank stays at rest', () => {
  const { state } = createBasin({
    widths: repeatValue(10, 100),
    getDepth: (column) => 4.5 - column,
  });

  advanceState(state, 600);

  expect(state.faces.fluxesM3ps.every((flux) => flux === 0)).toBe(true);
});

describe('steady flow down a channel', () => {
  function createSteadyFlow(options) {
    const heights = repeatValue(5, 200);
    const basin = createBasin({
      widths: repeatValue(61, 200),
      heights,
      openColumns: [0, 60],
      ...options,
    });
    advanceState(basin.state, 40_000, () => [...repeatValue(5, 0.05), ...repeatValue(5, -0.05)]);
    return {
      getLevel: (column, row = 2) => basin.state.levelsM[basin.getIndex(column, row)],
      getSpeed: (column) => getEastVelocityMps(basin.state, basin.getIndex(column, 2)),
    };
  }

  test("follows Manning's formula", () => {
    const { getLevel, getSpeed } = createSteadyFlow({ getDepth: () => 8, manning: 0.03 });

    const slope = (getLevel(20) - getLevel(40)) / 4000;
    expect(getSpeed(30) / ((8 ** (2 / 3) * Math.sqrt(slope)) / 0.03)).toBeCloseTo(1, 2);
  });

  test('is in geostrophic balance, higher on its left in the southern hemisphere', () => {
    const { getLevel, getSpeed } = createSteadyFlow({
      getDepth: () => 8,
      manning: 0.03,
      coriolis: -9e-5,
    });

    const crossSlope = (getLevel(30, 3) - getLevel(30, 1)) / 400;
    expect(crossSlope / ((9e-5 * getSpeed(30)) / GRAVITY)).toBeCloseTo(1, 1);
  });

  test("dips over a shoal by Bernoulli's velocity head", () => {
    const { getLevel, getSpeed } = createSteadyFlow({
      getDepth: (column) => 10 - 5 * Math.exp(-(((column - 30) / 10) ** 2)),
    });

    const velocityHead = (getSpeed(30) ** 2 - getSpeed(5) ** 2) / (2 * GRAVITY);
    expect((getLevel(5) - getLevel(30)) / velocityHead).toBeCloseTo(1, 1);
  });
});
