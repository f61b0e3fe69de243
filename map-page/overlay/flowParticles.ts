import type { VectorField } from '../field/vectorField';
import { convertToScreen, convertToWorld, type Point, type View } from '../geometry/mercator';

/** A point in screen coordinates that drifts with the current. */
interface Particle extends Point {
  ageS: number;
  lifetimeS: number;
}

export interface Flow {
  particles: Particle[];
  /** The view in which the particles' coordinates are valid. */
  view: View | null;
}

/** The visible trace of a particle: a short streamline in screen coordinates. */
export interface Streak {
  head: Point;
  middle: Point;
  tail: Point;
  speedMps: number;
  /** From 0 to 1; rises after the particle's birth and falls before its end. */
  opacity: number;
}

const AREA_PER_PARTICLE_PX2 = 125;
const MAX_PARTICLE_COUNT = 3000;
const MIN_SPEED_MPS = 0.02;
const FADE_DURATION_S = 0.45;
/** A streak is as long as the particle travels in this time. */
const STREAK_DURATION_S = 0.5;

/** The exponent keeps both a 0.2 kn drift and a 6 kn race readable. */
function getScreenSpeedPxPerS(speedMps: number): number {
  return 38 * speedMps ** 0.55;
}

function createParticle(view: View, ageFraction: number): Particle {
  const lifetimeS = 1.6 + 1.6 * Math.random();
  const [x, y] = [Math.random() * view.width, Math.random() * view.height];
  return { x, y, ageS: ageFraction * lifetimeS, lifetimeS };
}

function wrap(value: number, length: number): number {
  return ((value % length) + length) % length;
}

/** Moves the particles with a pan, wrapping at the edges so that their density stays even. */
function followView(flow: Flow, view: View): void {
  const previousView = flow.view;
  flow.view = view;
  if (previousView?.width !== view.width || previousView.height !== view.height) {
    const length = Math.min((view.width * view.height) / AREA_PER_PARTICLE_PX2, MAX_PARTICLE_COUNT);
    flow.particles = Array.from({ length }, () => createParticle(view, Math.random()));
    return;
  }
  const center = { x: view.width / 2, y: view.height / 2 };
  const movedCenter = convertToScreen(view, convertToWorld(previousView, center));
  for (const particle of flow.particles) {
    particle.x = wrap(particle.x + movedCenter.x - center.x, view.width);
    particle.y = wrap(particle.y + movedCenter.y - center.y, view.height);
  }
}

/** Advances `flow` in place by `elapsedS`, and returns the streaks that lie wholly on water. */
export function advanceFlow(
  flow: Flow,
  view: View,
  getVelocity: VectorField,
  elapsedS: number,
): Streak[] {
  /** Returns the screen velocity in pixels per second, or null where nothing flows. */
  function getMotion(screen: Point): (Point & { speedMps: number }) | null {
    const velocity = getVelocity(convertToWorld(view, screen));
    if (!velocity) return null;
    const speedMps = Math.sqrt(velocity.eastMps ** 2 + velocity.northMps ** 2);
    if (speedMps < MIN_SPEED_MPS) return null;
    const factor = getScreenSpeedPxPerS(speedMps) / speedMps;
    return { x: velocity.eastMps * factor, y: -velocity.northMps * factor, speedMps };
  }

  followView(flow, view);
  const streaks: Streak[] = [];
  for (const particle of flow.particles) {
    particle.ageS += elapsedS;
    if (particle.ageS > particle.lifetimeS) Object.assign(particle, createParticle(view, 0));

    // A particle on land waits out its lifetime, or the water would fill up with respawned ones.
    const head = { x: particle.x, y: particle.y };
    const headMotion = getMotion(head);
    if (!headMotion) continue;
    particle.x += headMotion.x * elapsedS;
    particle.y += headMotion.y * elapsedS;

    const middle = stepBack(head, headMotion);
    const middleMotion = getMotion(middle);
    if (!middleMotion) continue;
    const tail = stepBack(middle, middleMotion);
    if (!getMotion(tail)) continue;
    const fadeS = Math.min(particle.ageS, particle.lifetimeS - particle.ageS, FADE_DURATION_S);
    const opacity = fadeS / FADE_DURATION_S;
    streaks.push({ head, middle, tail, speedMps: headMotion.speedMps, opacity });
  }
  return streaks;
}

function stepBack(point: Point, motion: Point): Point {
  const stepS = STREAK_DURATION_S / 2;
  return { x: point.x - motion.x * stepS, y: point.y - motion.y * stepS };
}
