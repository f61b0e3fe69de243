import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { z } from 'zod';

import { createSpotDraft, EMPTY_DRAFT, setDraftPosition, type SpotDraft } from './spotDraft';
import { getTargets } from './targets';

/** What Spot Edit starts from. */
export interface EditSession {
  spotId: string;
  isNew: boolean;
  /** The content that closing the sheet would leave. */
  baseDraft: SpotDraft;
  draft: SpotDraft;
}

function createCoordinateSchema(maxDeg: number): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(-maxDeg).max(maxDeg));
}

const positionSchema = z.object({
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
});

let suspendedSession: EditSession | null = null;

/** Opens Spot Edit again with the unsaved content of `session`. */
export function reopenEditSession(session: EditSession): void {
  // Route parameters cannot carry typed text unchanged, as the router decodes them twice.
  suspendedSession = session;
  router.push({ pathname: '/spot-edit', params: { resume: session.spotId } });
}

/**
 * `parameters` are the route's. An invalid position is left empty for the user to type. Returns
 * null when `id` is not a stored spot.
 */
export function createEditSession(parameters: Record<string, unknown>): EditSession | null {
  if (suspendedSession && parameters.resume === suspendedSession.spotId) return suspendedSession;
  if (parameters.id === undefined) {
    const { data: position } = positionSchema.safeParse(parameters);
    const draft = position ? setDraftPosition(EMPTY_DRAFT, position) : EMPTY_DRAFT;
    return { spotId: randomUUID(), isNew: true, baseDraft: draft, draft };
  }
  const spot = getTargets().find(({ id, kind }) => kind === 'spot' && id === parameters.id);
  if (!spot) return null;
  const draft = createSpotDraft(spot);
  return { spotId: spot.id, isNew: false, baseDraft: draft, draft };
}
