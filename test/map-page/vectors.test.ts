import { convertToScreen, convertToWorld } from '../../map-page/geometry/mercator';
import { layOutArrows } from '../../map-page/overlay/arrowLayout';
import { CURRENT_ARROWS } from '../../map-page/overlay/arrowStyles';
import { advanceFlow } from '../../map-page/overlay/flowParticles';
import { PHONE_VIEW } from './fixtures';

const SHORE_X = 200;
const isOnLand = (world) => convertToScreen(PHONE_VIEW, world).x > SHORE_X;
const createUniformField = (eastMps, northMps) => () => ({ eastMps, northMps });
const layOutUniformArrows = (eastMps, northMps) =>
  layOutArrows(PHONE_VIEW, createUniformField(eastMps, northMps), isOnLand, CURRENT_ARROWS);

function getHeight({ outline }) {
  const ys = outline.map(({ y }) => y);
  return Math.max(...ys) - Math.min(...ys);
}

describe('arrows', () => {
  test('point up the screen in a northward current', () => {
    const [tip, ...otherVertices] = layOutUniformArrows(0, 1)[0].outline;
    expect(otherVertices.every(({ y }) => y > tip.y)).toBe(true);
  });

  test('grow with the speed', () => {
    const [slowArrow, fastArrow] = [0.3, 2].map((speed) => layOutUniformArrows(0, speed)[0]);
    expect(getHeight(fastArrow)).toBeGreaterThan(1.5 * getHeight(slowArrow));
  });

  test('are left out in still water', () => {
    expect(layOutUniformArrows(0, 0)).toEqual([]);
  });

  test('come close to the shore and do not cross it', () => {
    const xs = layOutUniformArrows(3, 0).flatMap(({ outline }) => outline.map(({ x }) => x));
    expect(Math.max(...xs)).toBeLessThanOrEqual(SHORE_X);
    expect(Math.max(...xs)).toBeGreaterThan(SHORE_X - 30);
  });
});

describe('flow', () => {
  function createFlowAt(x, y) {
    return { view: PHONE_VIEW, particles: [{ x, y, ageS: 1, lifetimeS: 100 }] };
  }

  test('carries a particle downstream with its tail upstream', () => {
    const flow = createFlowAt(100, 100);
    const [{ head, tail }] = advanceFlow(
      flow,
      PHONE_VIEW,
      createUniformField(0, -1),
      isOnLand,
      0.1,
    );
    expect(flow.particles[0].y).toBeGreaterThan(100);
    expect(tail.y).toBeLessThan(head.y);
  });

  test.each([1, -1])('keeps streaks off land in a current of %d m/s towards it', (eastMps) => {
    const flow = { view: null, particles: [] };
    const streaks = Array.from({ length: 20 }, () =>
      advanceFlow(flow, PHONE_VIEW, createUniformField(eastMps, 0), isOnLand, 0.05),
    ).flat();
    expect(streaks.length).toBeGreaterThan(1000);
    expect(streaks.filter(({ head, tail }) => Math.max(head.x, tail.x) > SHORE_X)).toEqual([]);
  });

  test('keeps a particle over the same water during a pan', () => {
    const flow = createFlowAt(100, 100);
    const { x: left, y: top } = convertToWorld(PHONE_VIEW, { x: 30, y: -20 });
    advanceFlow(flow, { ...PHONE_VIEW, left, top }, createUniformField(1, 0), isOnLand, 0);
    expect(flow.particles[0]).toMatchObject({ x: expect.closeTo(70), y: expect.closeTo(120) });
  });
});
