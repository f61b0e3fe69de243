import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cleanName, getNameLength, MAX_NAME_LENGTH } from '@/gpx/pointName';
import { ActionButton } from '@/ui/ActionButton';
import { TextField } from '@/ui/TextField';

import { saveTrackName, type Track } from '../trackStore';

interface TrackNameFormProps {
  track: Track;
  onClose(): void;
}

export function TrackNameForm({ track, onClose }: TrackNameFormProps): ReactElement {
  const [text, setText] = useState(track.name);
  const [error, setError] = useState<string>();

  async function handleSave(): Promise<void> {
    const name = cleanName(text);
    if (name === '' || getNameLength(name) > MAX_NAME_LENGTH) {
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
