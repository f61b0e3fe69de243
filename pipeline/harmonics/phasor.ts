import { RADIANS_PER_DEGREE } from '@/prediction/geometry';
import { getConstituentSpeedDegPerHour } from '@/prediction/astronomy';

/** A constituent's complex amplitude A·exp(ig), where g is its Greenwich phase lag. */
export interface Phasor {
  real: number;
  imaginary: number;
}

export function createPhasor(amplitude: number, phaseDeg: number): Phasor {
  const phaseRad = phaseDeg * RADIANS_PER_DEGREE;
  return { real: amplitude * Math.cos(phaseRad), imaginary: amplitude * Math.sin(phaseRad) };
}

export function getAmplitude({ real, imaginary }: Phasor): number {
  return Math.hypot(real, imaginary);
}

/** In (-180, 180]. */
export function getPhaseDeg({ real, imaginary }: Phasor): number {
  return Math.atan2(imaginary, real) / RADIANS_PER_DEGREE;
}

export function multiplyPhasors(first: Phasor, second: Phasor): Phasor {
  return {
    real: first.real * second.real - first.imaginary * second.imaginary,
    imaginary: first.real * second.imaginary + first.imaginary * second.real,
  };
}

export function dividePhasors(dividend: Phasor, divisor: Phasor): Phasor {
  const inverse = createPhasor(1 / getAmplitude(divisor), -getPhaseDeg(divisor));
  return multiplyPhasors(dividend, inverse);
}

/** Reads a constituent from terms in the order of `createHarmonicBasis`. */
export function readPhasor(terms: ArrayLike<number>, constituentIndex: number): Phasor {
  return { real: terms[2 * constituentIndex + 1], imaginary: terms[2 * constituentIndex + 2] };
}

export function addPhasor(terms: Float64Array, constituentIndex: number, phasor: Phasor): void {
  terms[2 * constituentIndex + 1] += phasor.real;
  terms[2 * constituentIndex + 2] += phasor.imaginary;
}

export interface M2Error {
  /** Model amplitude over reference amplitude, minus 1. */
  amplitudeError: number;
  /** Positive when the model is late. */
  timeErrorMin: number;
}

export function compareM2(model: Phasor, reference: Phasor): M2Error {
  const ratio = dividePhasors(model, reference);
  return {
    amplitudeError: getAmplitude(ratio) - 1,
    timeErrorMin: (60 * getPhaseDeg(ratio)) / getConstituentSpeedDegPerHour('M2'),
  };
}
