import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cleanName, MAX_NAME_LENGTH } from '@/gpx/pointName';
import { isNameTooLong } from '@/spots/spotDraft';
import { ActionButton } from '@/ui/ActionButton';
import { TextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { saveTrackName, type Track } from '../trackStore';
import { reopenTrackRename } from '../unsavedName';

interface TrackNameFormProps {
  track: Track;
  initialText: string;
  onClose(): void;
}

export function TrackNameForm({ track, initialText, onClose }: TrackNameFormProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  useDiscardGuard({
    hasChanges: text !== track.name,
    reopenSheet: () => reopenTrackRename(track.id, text),
  });

  async function handleSave(): Promise<void> {
    const name = cleanName(text);
    if (name === '' || isNameTooLong(name)) {
      setError(`Use 1 to ${MAX_NAME_LENGTH} characters.`);
    } else if (await saveTrackName(track.id, name)) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={() => void handleSave()}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <View style={styles.buttons}>
        <ActionButton kind="secondary" label="Cancel" onPress={onClose} style={styles.button} />
        <ActionButton label="Save" onPress={() => void handleSave()} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
