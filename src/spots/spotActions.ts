import { randomUUID } from 'expo-crypto';

import type { GpxWaypoint } from '@/gpx/gpxWriter';
import type { Services } from '@/services/services';
import { formatCount, formatInteger } from '@/units/count';

import { followRecord, removeFollowStates, updateFollowState } from './followStore';
import { MAX_SPOT_COUNT, type Spot, spotsRecord } from './spotStore';

/** A failed write is reported to the user by the stored record. */
export type SaveResult = 'saved' | 'overLimit' | 'writeFailed';

export interface SpotValues extends GpxWaypoint {
  isHidden: boolean;
  isFollowed: boolean;
}

export const SPOT_LIMIT_MESSAGE = `Bayturn holds up to ${formatInteger(MAX_SPOT_COUNT)} spots. Delete some to make room.`;

/** To about 1 cm, which also bounds the stored size. */
function roundCoordinate(valueDeg: number): number {
  return Number(valueDeg.toFixed(7));
}

function pickWaypointFields({ name, lat, lon }: GpxWaypoint): GpxWaypoint {
  return { name, lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

async function saveWithinLimit(update: (spots: Spot[]) => Spot[]): Promise<SaveResult> {
  let isOverLimit = false;
  const isWritten = await spotsRecord.save((spots) => {
    const updatedSpots = update(spots);
    isOverLimit = updatedSpots.length > Math.max(MAX_SPOT_COUNT, spots.length);
    return isOverLimit ? spots : updatedSpots;
  });
  if (isOverLimit) return 'overLimit';
  return isWritten ? 'saved' : 'writeFailed';
}

/** Updates the spot with `id`, or creates it. A retry with the same `id` adds no second spot. */
export async function saveSpot(
  { clock }: Pick<Services, 'clock'>,
  id: string,
  values: SpotValues,
): Promise<SaveResult> {
  const fields = { ...pickWaypointFields(values), isHidden: values.isHidden };
  const result = await saveWithinLimit((spots) =>
    spots.some((spot) => spot.id === id)
      ? spots.map((spot) => (spot.id === id ? { ...spot, ...fields } : spot))
      : [...spots, { id, ...fields, source: 'map', createdAtMs: clock.getTimeMs() }],
  );
  const { isFollowed } = values;
  const wasFollowed = followRecord.state.value[id]?.isFollowed ?? true;
  if (result !== 'saved' || isFollowed === wasFollowed) return result;
  return (await updateFollowState(id, { isFollowed })) ? 'saved' : 'writeFailed';
}

/** Adds every waypoint in one write, so that a failure or a kill leaves all of them or none. */
export function importSpots(
  { clock }: Pick<Services, 'clock'>,
  waypoints: readonly GpxWaypoint[],
): Promise<SaveResult> {
  const createdAtMs = clock.getTimeMs();
  const importedSpots = waypoints.map((waypoint): Spot => {
    const fields = pickWaypointFields(waypoint);
    return { id: randomUUID(), ...fields, isHidden: false, source: 'gpx', createdAtMs };
  });
  return saveWithinLimit((spots) => [...spots, ...importedSpots]);
}

/** Asks first. Resolves to true when the spots, and then their follow states, were removed. */
export async function confirmAndDeleteSpots(
  { systemUi }: Pick<Services, 'systemUi'>,
  spotsToDelete: readonly Pick<Spot, 'id' | 'name'>[],
): Promise<boolean> {
  const isSingle = spotsToDelete.length === 1;
  const subject = isSingle
    ? `“${spotsToDelete[0].name}”`
    : formatCount(spotsToDelete.length, 'spot');
  const isConfirmed = await systemUi.requestConfirmation({
    title: `Delete ${subject}?`,
    message: `${isSingle ? 'Its' : 'Their'} alerts are removed too. This cannot be undone.`,
    confirmLabel: 'Delete',
  });
  if (!isConfirmed) return false;

  const ids = new Set(spotsToDelete.map(({ id }) => id));
  const isDeleted = await spotsRecord.save((spots) => spots.filter(({ id }) => !ids.has(id)));
  if (isDeleted) await removeFollowStates(ids);
  return isDeleted;
}
