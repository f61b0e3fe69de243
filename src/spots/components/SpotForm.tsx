import { router, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_CURRENT_DATA_MESSAGE } from '@/prediction/predictionPoint';
import { useServices } from '@/services/services';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';
import { playSuccessHaptic } from '@/ui/haptics';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { closeSheet, returnToMap } from '@/ui/sheetNavigation';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { type EditSession, reopenEditSession } from '../editSession';
import { findBayAt } from '../findBayAt';
import { confirmAndDeleteSpots, saveSpot, SPOT_LIMIT_MESSAGE } from '../spotActions';
import {
  areDraftsEqual,
  getDraftErrors,
  getDraftPosition,
  getDraftValues,
  isNameTooLong,
  setDraftCoordinateText,
  setDraftPosition,
} from '../spotDraft';
import { useSpotDraft } from '../useSpotDraft';
import { CurrentPositionButton } from './CurrentPositionButton';
import { PositionFields } from './PositionFields';

type FormStatus = 'editing' | 'invalid' | 'saving' | 'overLimit' | 'writeFailed' | 'saved';

export function SpotForm({ session }: { session: EditSession }): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const [draft, updateDraft] = useSpotDraft(session);
  const [status, setStatus] = useState<FormStatus>('editing');
  const [routeBelow] = useState(() => navigation.getState()?.routes.at(-2)?.name ?? 'index');

  const reopenSheet = (): void => reopenEditSession({ ...session, draft });
  const hasChanges = !areDraftsEqual(draft, session.baseDraft);
  const leaveSheet = useDiscardGuard({ hasChanges, reopenSheet });

  async function handleSave(): Promise<void> {
    const values = getDraftValues(draft);
    if (!values) return setStatus('invalid');
    setStatus('saving');
    const result = await saveSpot(services, session.spotId, values);
    setStatus(result);
    if (result !== 'saved') return;
    playSuccessHaptic();
    if (navigation.isFocused()) leaveSheet(closeSheet);
  }

  async function handleDelete(): Promise<void> {
    const spot = { id: session.spotId, name: session.baseDraft.name };
    if (!(await confirmAndDeleteSpots(services, [spot]))) return;
    // The deleted spot's own detail closes with this sheet.
    leaveSheet(routeBelow === 'site/[id]' ? () => router.dismiss(2) : closeSheet);
  }

  /** The sheets below this one cover the map. */
  function uncoverMap(): void {
    leaveSheet(returnToMap);
    reopenSheet();
  }

  const position = getDraftPosition(draft);
  const isMapCovered = routeBelow !== 'index';
  const isNameErrorShown = status === 'invalid' || isNameTooLong(draft.name);
  const isWithoutData = position !== null && findBayAt(position) === null;

  function getSubtitle(): string | undefined {
    if (isWithoutData) return NO_CURRENT_DATA_MESSAGE;
    if (isMapCovered) return undefined;
    return position ? 'Drag the pin to move it' : 'Hold the map to place it';
  }

  return (
    <Sheet
      title={session.isNew ? 'New spot' : 'Edit spot'}
      subtitle={getSubtitle()}
      // In the title bar, the button and its refusal stay visible above the keyboard.
      actions={
        <ActionButton
          label="Save"
          isDisabled={status === 'saving' || status === 'saved'}
          onPress={handleSave}
          style={styles.saveButton}
        />
      }
      toolbar={status === 'overLimit' && <Callout tone="error" message={SPOT_LIMIT_MESSAGE} />}
    >
      <TextField
        label="Name"
        placeholder="e.g. Whiting patch"
        value={draft.name}
        error={isNameErrorShown ? getDraftErrors(draft).name : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(name) => updateDraft((current) => ({ ...current, name }))}
      />
      <PositionFields
        draft={draft}
        isSubmitted={status === 'invalid'}
        onChangeText={(axis, text) =>
          updateDraft((current) => setDraftCoordinateText(current, axis, text))
        }
      />
      {isWithoutData && (
        <Callout
          tone="warning"
          message="This position is on land or outside the bays, so the spot will have no slack times."
        />
      )}
      <View style={styles.buttons}>
        {isMapCovered && (
          <ActionButton
            kind="secondary"
            icon="map"
            label={position ? 'Move on the map' : 'Place on the map'}
            onPress={uncoverMap}
          />
        )}
        <CurrentPositionButton
          onPosition={(fix) => updateDraft((current) => setDraftPosition(current, fix))}
        />
      </View>
      <RowGroup>
        <SwitchRow
          title="Followed"
          subtitle="Show it in the slack list"
          isOn={draft.isFollowed}
          onChange={(isFollowed) => updateDraft((current) => ({ ...current, isFollowed }))}
        />
        <SwitchRow
          title="Hidden"
          subtitle="Keep it off the map and the slack list"
          isOn={draft.isHidden}
          onChange={(isHidden) => updateDraft((current) => ({ ...current, isHidden }))}
        />
      </RowGroup>
      {!session.isNew && (
        <ActionButton
          kind="destructive"
          icon="trash-outline"
          label="Delete spot"
          onPress={handleDelete}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0, borderRadius: RADII.pill },
  buttons: { gap: 8 },
});
