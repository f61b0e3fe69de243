import type { Target } from '@/spots/targets';

export type SlackListRow =
  | { type: 'heading'; id: string; bay: Target['bay'] }
  | { type: 'target'; id: string; target: Target };

/** Null is the section of spots. */
const SECTION_BAYS = ['PP', 'WP', null] as const;

function isListed(target: Target, isFollowedOnly: boolean): boolean {
  if (target.isHidden) return false;
  return target.isFollowed || (target.kind === 'site' && !isFollowedOnly);
}

/** The sites by bay, then the visible followed spots. Makes no prediction. */
export function createSlackListRows(targets: Target[], isFollowedOnly: boolean): SlackListRow[] {
  return SECTION_BAYS.flatMap((bay): SlackListRow[] => {
    const rows = targets
      .filter((target) => target.bay === bay && isListed(target, isFollowedOnly))
      .map((target): SlackListRow => ({ type: 'target', id: target.id, target }));
    return rows.length > 0 ? [{ type: 'heading', id: `heading ${bay}`, bay }, ...rows] : [];
  });
}
