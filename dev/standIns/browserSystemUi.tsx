import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { proxy, ref, useSnapshot } from 'valtio';

import type { ConfirmationRequest, SystemUi } from '@/services/systemUi';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { type ColorScheme, PALETTES } from '@/ui/palette';
import { ColorSchemeContext } from '@/ui/theme';

interface OpenDialog extends ConfirmationRequest {
  resolve(isConfirmed: boolean): void;
}

const systemUiStore = proxy<{ dialog: OpenDialog | null; colorScheme: ColorScheme }>({
  dialog: null,
  colorScheme: 'light',
});

function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    systemUiStore.dialog = ref({ ...request, resolve });
  });
}

function closeDialog(isConfirmed: boolean): void {
  systemUiStore.dialog?.resolve(isConfirmed);
  systemUiStore.dialog = null;
}

export const browserSystemUi: SystemUi = {
  requestConfirmation,
  async openSettings() {
    await requestConfirmation({
      title: 'System settings',
      message: 'A phone opens its settings here. In the preview, use the dev panel.',
      confirmLabel: 'Close',
    });
  },
  setColorScheme(colorScheme) {
    systemUiStore.colorScheme = colorScheme;
    document.documentElement.style.colorScheme = colorScheme;
  },
};

/** Draws the dialog that a phone's system would show. */
export function BrowserDialog(): ReactElement | null {
  const { dialog, colorScheme } = useSnapshot(systemUiStore);
  if (!dialog) return null;
  return (
    <ColorSchemeContext value={colorScheme}>
      <Modal transparent onRequestClose={() => closeDialog(false)}>
        <View style={[styles.scrim, { backgroundColor: PALETTES[colorScheme].scrim }]}>
          <Card isPadded style={styles.dialog}>
            <AppText variant="headline">{dialog.title}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {dialog.message}
            </AppText>
            <ActionButton
              kind="destructive"
              label={dialog.confirmLabel}
              onPress={() => closeDialog(true)}
            />
            <ActionButton
              kind="secondary"
              label={dialog.cancelLabel ?? 'Cancel'}
              onPress={() => closeDialog(false)}
            />
          </Card>
        </View>
      </Modal>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: 290 },
});
