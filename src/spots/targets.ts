import { useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import type { BayId, Position } from '@/prediction/geometry';
import { SITES } from '@/prediction/sites';

import { followRecord, type FollowState } from './followStore';
import { type Spot, spotsRecord } from './spotStore';

/** A bundled site or a user's spot, with its follow state. */
export interface Target extends Position {
  id: string;
  kind: 'site' | 'spot';
  name: string;
  /** Null for a spot. */
  bay: BayId | null;
  isHidden: boolean;
  isFollowed: boolean;
  isAlertEnabled: boolean;
}

export const BAY_NAMES: Record<BayId, string> = { PP: 'Port Phillip', WP: 'Western Port' };

function createTargets(spots: Spot[], followStates: Record<string, FollowState>): Target[] {
  function getFlags(id: string, isFollowedByDefault: boolean): Required<FollowState> {
    return {
      isFollowed: followStates[id]?.isFollowed ?? isFollowedByDefault,
      isAlertEnabled: followStates[id]?.isAlertEnabled ?? false,
    };
  }
  return [
    ...SITES.map(({ id, name, lat, lon, bay }): Target => {
      return { id, kind: 'site', name, lat, lon, bay, isHidden: false, ...getFlags(id, false) };
    }),
    ...spots.map(({ id, name, lat, lon, isHidden }): Target => {
      return { id, kind: 'spot', name, lat, lon, bay: null, isHidden, ...getFlags(id, true) };
    }),
  ];
}

let cache: { spots: Spot[]; followStates: object; targets: Target[] } | undefined;

/** The sites, then every spot. The array keeps its identity until a spot or follow state changes. */
export function getTargets(): Target[] {
  const spots = spotsRecord.state.value;
  const followStates = followRecord.state.value;
  if (cache?.spots !== spots || cache.followStates !== followStates) {
    cache = { spots, followStates, targets: createTargets(spots, followStates) };
  }
  return cache.targets;
}

/** Calls `listener` when a spot or a follow state changes. Returns a stop function. */
export function addTargetListener(listener: () => void): () => void {
  const stopFunctions = [
    subscribe(spotsRecord.state, listener),
    subscribe(followRecord.state, listener),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

export function useTargets(): Target[] {
  return useSyncExternalStore(addTargetListener, getTargets);
}

export function useTarget(targetId: string | undefined): Target | undefined {
  return useTargets().find(({ id }) => id === targetId);
}
