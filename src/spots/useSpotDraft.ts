import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { subscribeKey } from 'valtio/utils';

import { isInsideBays } from '@/prediction/geometry';
import { clearMapFocus, focusMap } from '@/ui/mapFocusStore';

import { clearDraftPin, draftPinStore, moveDraftPin, startDraftPin } from './draftPinStore';
import type { EditSession } from './editSession';
import { getDraftPosition, setDraftPosition, type SpotDraft } from './spotDraft';

type DraftUpdate = (draft: SpotDraft) => SpotDraft;

function showDraftOnMap(draft: SpotDraft): void {
  const position = getDraftPosition(draft);
  const pin = draftPinStore.position;
  if (!position || (pin?.lat === position.lat && pin.lon === position.lon)) return;
  moveDraftPin(position);
  // A half-typed coordinate is far away, and must not move the camera.
  if (isInsideBays(position)) focusMap({ position });
}

/** The form's content, kept in step with the map's pin while the sheet is on top. */
export function useSpotDraft(session: EditSession): [SpotDraft, (update: DraftUpdate) => void] {
  const [draft, setDraft] = useState(session.draft);
  const draftRef = useRef(draft);

  const updateDraft = useCallback((update: DraftUpdate) => {
    draftRef.current = update(draftRef.current);
    setDraft(draftRef.current);
    if (draftPinStore.isEditing) showDraftOnMap(draftRef.current);
  }, []);

  useFocusEffect(
    useCallback(() => {
      startDraftPin(session.isNew ? null : session.spotId);
      showDraftOnMap(draftRef.current);
      const unsubscribe = subscribeKey(
        draftPinStore,
        'position',
        (position) => position && updateDraft((current) => setDraftPosition(current, position)),
        true,
      );
      return () => {
        unsubscribe();
        clearDraftPin();
        clearMapFocus();
      };
    }, [session, updateDraft]),
  );

  return [draft, updateDraft];
}
