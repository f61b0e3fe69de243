import { BAY_NAMES, type Target } from '@/spots/targets';

export type SlackListRow =
  { type: 'heading'; id: string; title: string } | { type: 'target'; id: string; target: Target };

const SECTIONS = [
  { bay: 'PP', title: BAY_NAMES.PP },
  { bay: 'WP', title: BAY_NAMES.WP },
  { bay: null, title: 'Your spots' },
] as const;

function isListed(target: Target, isFollowedOnly: boolean): boolean {
  if (target.isHidden) return false;
  return target.isFollowed || (target.kind === 'site' && !isFollowedOnly);
}

/** The sites by bay, then the visible followed spots. Makes no prediction. */
export function createSlackListRows(targets: Target[], isFollowedOnly: boolean): SlackListRow[] {
  return SECTIONS.flatMap(({ bay, title }): SlackListRow[] => {
    const rows = targets
      .filter((target) => target.bay === bay && isListed(target, isFollowedOnly))
      .map((target): SlackListRow => ({ type: 'target', id: target.id, target }));
    return rows.length > 0 ? [{ type: 'heading', id: title, title }, ...rows] : [];
  });
}
