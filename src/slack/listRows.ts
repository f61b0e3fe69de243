import type { Target } from '@/spots/targets';

export type SlackListRow =
  | { type: 'heading'; id: string; bay: Target['bay'] }
  | { type: 'target'; id: string; target: Target };

/** Up to this many spots precede the sites. More follow them, to keep the sites in view. */
const MAX_LEADING_SPOT_COUNT = 5;

function isListed(target: Target, isFollowedOnly: boolean): boolean {
  if (target.isHidden) return false;
  return target.isFollowed || (target.kind === 'site' && !isFollowedOnly);
}

/** A null `bay` is the section of spots. */
function createSection(targets: Target[], bay: Target['bay']): SlackListRow[] {
  const rows = targets
    .filter((target) => target.bay === bay)
    .map((target): SlackListRow => ({ type: 'target', id: target.id, target }));
  return rows.length > 0 ? [{ type: 'heading', id: `heading ${bay}`, bay }, ...rows] : [];
}

/** The sites by bay, and the visible followed spots. Makes no prediction. */
export function createSlackListRows(targets: Target[], isFollowedOnly: boolean): SlackListRow[] {
  const listedTargets = targets.filter((target) => isListed(target, isFollowedOnly));
  const siteRows = [...createSection(listedTargets, 'PP'), ...createSection(listedTargets, 'WP')];
  const spotRows = createSection(listedTargets, null);
  const spotCount = spotRows.length - 1;
  return spotCount <= MAX_LEADING_SPOT_COUNT
    ? [...spotRows, ...siteRows]
    : [...siteRows, ...spotRows];
}
