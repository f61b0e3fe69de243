import { cleanName, getNameLength, MAX_NAME_LENGTH } from '@/gpx/pointName';
import type { Position } from '@/prediction/geometry';
import { type Axis, formatCoordinate, parseCoordinate, parsePosition } from '@/units/coordinates';

import type { SpotValues } from './spotActions';

interface CoordinateDraft {
  text: string;
  /** Null while `text` is invalid. Text that was not typed is rounded; this value is not. */
  valueDeg: number | null;
}

/** The unsaved content of Spot Edit. */
export interface SpotDraft extends Record<Axis, CoordinateDraft> {
  name: string;
  isHidden: boolean;
  isFollowed: boolean;
}

export type DraftErrors = Partial<Record<'name' | Axis, string>>;

export const EMPTY_DRAFT: SpotDraft = {
  name: '',
  lat: { text: '', valueDeg: null },
  lon: { text: '', valueDeg: null },
  isHidden: false,
  isFollowed: true,
};

const COORDINATE_ERRORS: Record<Axis, string> = {
  lat: 'Type a latitude such as 38 17.62 or -38.2937.',
  lon: 'Type a longitude such as 144 37.10 or 144.6183.',
};

export function setDraftPosition(draft: SpotDraft, { lat, lon }: Position): SpotDraft {
  if (draft.lat.valueDeg === lat && draft.lon.valueDeg === lon) return draft;
  return {
    ...draft,
    lat: { text: formatCoordinate('lat', lat), valueDeg: lat },
    lon: { text: formatCoordinate('lon', lon), valueDeg: lon },
  };
}

export function createSpotDraft(values: SpotValues): SpotDraft {
  const { name, isHidden, isFollowed } = values;
  return setDraftPosition({ ...EMPTY_DRAFT, name, isHidden, isFollowed }, values);
}

/** A whole position that is pasted into either field fills both. */
export function setDraftCoordinateText(draft: SpotDraft, axis: Axis, text: string): SpotDraft {
  const isSingleKeystroke = Math.abs(text.length - draft[axis].text.length) === 1;
  const pastedPosition = isSingleKeystroke ? null : parsePosition(text);
  if (pastedPosition) return setDraftPosition(draft, pastedPosition);
  return { ...draft, [axis]: { text, valueDeg: parseCoordinate(axis, text) } };
}

export function getDraftPosition({ lat, lon }: SpotDraft): Position | null {
  if (lat.valueDeg === null || lon.valueDeg === null) return null;
  return { lat: lat.valueDeg, lon: lon.valueDeg };
}

export function isNameTooLong(name: string): boolean {
  return getNameLength(cleanName(name)) > MAX_NAME_LENGTH;
}

function getNameError(name: string): string | undefined {
  if (cleanName(name) === '') return 'Give the spot a name.';
  return isNameTooLong(name) ? `Use ${MAX_NAME_LENGTH} characters or fewer.` : undefined;
}

export function getDraftErrors(draft: SpotDraft): DraftErrors {
  return {
    name: getNameError(draft.name),
    lat: draft.lat.valueDeg === null ? COORDINATE_ERRORS.lat : undefined,
    lon: draft.lon.valueDeg === null ? COORDINATE_ERRORS.lon : undefined,
  };
}

/** Null while the draft has an error. */
export function getDraftValues(draft: SpotDraft): SpotValues | null {
  const position = getDraftPosition(draft);
  if (!position || getNameError(draft.name)) return null;
  const { isHidden, isFollowed } = draft;
  return { name: cleanName(draft.name), ...position, isHidden, isFollowed };
}

export function areDraftsEqual(first: SpotDraft, second: SpotDraft): boolean {
  return (
    first.name === second.name &&
    first.lat.text === second.lat.text &&
    first.lon.text === second.lon.text &&
    first.isHidden === second.isHidden &&
    first.isFollowed === second.isFollowed
  );
}
