import type { Velocity } from '@/prediction/currentField';

import type { VectorField } from '../field/vectorField';
import type { LandTest } from '../geometry/landMask';
import { convertToScreen, convertToWorld, type Point, type View } from '../geometry/mercator';

/** A point in screen coordinates that drifts with the current. */
interface Particle extends Point {
  ageS: number;
  lifetimeS: number;
  /** The recent screen velocity, in pixels per second. Null until the particle first moves. */
  tailMotion: Point | null;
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
  return { x, y, ageS: ageFraction * lifetimeS, lifetimeS, tailMotion: null };
}

function wrapCoordinate(value: number, length: number): number {
  return value - length * Math.floor(value / length);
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
    particle.x = wrapCoordinate(particle.x + movedCenter.x - center.x, view.width);
    particle.y = wrapCoordinate(particle.y + movedCenter.y - center.y, view.height);
  }
}

/** Advances `flow` in place by `elapsedS`, and returns the streaks that do not touch land. */
export function advanceFlow(
  flow: Flow,
  view: View,
  getVelocity: VectorField,
  isOnLand: LandTest,
  elapsedS: number,
): Streak[] {
  followView(flow, view);
  const streaks: Streak[] = [];
  for (const particle of flow.particles) {
    particle.ageS += elapsedS;
    if (particle.ageS > particle.lifetimeS) Object.assign(particle, createParticle(view, 0));

    // A particle on land waits out its lifetime, or the water would fill up with respawned ones.
    const velocity = getVelocity(convertToWorld(view, particle));
    const streak = velocity && advanceParticle(particle, velocity, elapsedS);
    if (!streak) continue;
    const touchesLand =
      isOnLand(convertToWorld(view, streak.head)) ||
      isOnLand(convertToWorld(view, streak.middle)) ||
      isOnLand(convertToWorld(view, streak.tail));
    if (!touchesLand) streaks.push(streak);
  }
  return streaks;
}

/** Moves `particle` and returns its streak, or null in still water. */
function advanceParticle(particle: Particle, velocity: Velocity, elapsedS: number): Streak | null {
  const speedMps = Math.sqrt(velocity.eastMps ** 2 + velocity.northMps ** 2);
  if (speedMps < MIN_SPEED_MPS) return null;
  const factor = getScreenSpeedPxPerS(speedMps) / speedMps;
  const motion = { x: velocity.eastMps * factor, y: -velocity.northMps * factor };
  particle.x += motion.x * elapsedS;
  particle.y += motion.y * elapsedS;

  // The tail turns after the head, which curves the streak without a second sample of the field.
  const tailMotion = (particle.tailMotion ??= motion);
  const blend = elapsedS === 0 ? 1 : elapsedS / (STREAK_DURATION_S / 2);
  tailMotion.x += (motion.x - tailMotion.x) * blend;
  tailMotion.y += (motion.y - tailMotion.y) * blend;

  const head = { x: particle.x, y: particle.y };
  const middle = stepBack(head, motion);
  const fadeS = Math.min(particle.ageS, particle.lifetimeS - particle.ageS, FADE_DURATION_S);
  const opacity = fadeS / FADE_DURATION_S;
  return { head, middle, tail: stepBack(middle, tailMotion), speedMps, opacity };
}

function stepBack(point: Point, motion: Point): Point {
  const stepS = STREAK_DURATION_S / 2;
  return { x: point.x - motion.x * stepS, y: point.y - motion.y * stepS };
}
