import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { updateFollowState } from '@/spots/followStore';
import type { Target } from '@/spots/targets';
import { playTickHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';

export function TargetActions({ target }: { target: Target }): ReactElement {
  const { id, kind, isFollowed } = target;

  function toggleFollow(): void {
    playTickHaptic();
    void updateFollowState(id, { isFollowed: !isFollowed });
  }

  return (
    <>
      {kind === 'spot' && (
        <IconButton
          icon="create-outline"
          label="Edit spot"
          onPress={() => router.push({ pathname: '/spot-edit', params: { id } })}
        />
      )}
      <IconButton
        icon={isFollowed ? 'star' : 'star-outline'}
        color={isFollowed ? 'accent' : 'text'}
        label={isFollowed ? 'Unfollow' : 'Follow'}
        onPress={toggleFollow}
      />
    </>
  );
}
