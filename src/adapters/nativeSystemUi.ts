import * as Linking from 'expo-linking';
import { Alert, Appearance } from 'react-native';

import type { SystemUi } from '@/services/systemUi';

export const nativeSystemUi: SystemUi = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  openSettings: () => Linking.openSettings(),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
