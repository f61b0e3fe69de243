import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/services/services';

interface DiscardGuardOptions {
  hasChanges: boolean;
  /** Opens the sheet again with its unsaved values, after Android has dismissed it. */
  reopenSheet(): void;
}

/**
 * Android's form sheet ignores `preventNativeDismiss`: a swipe or a press on the scrim removes
 * it, and then dispatches POP. The back button and `closeSheet` dispatch GO_BACK.
 */
function isAlreadyDismissed(action: NavigationAction): boolean {
  return Platform.OS === 'android' && action.type === 'POP';
}

/**
 * Asks before a sheet with unsaved changes closes. Returns a function that runs `navigate`
 * without the question, for use after a save.
 */
export function useDiscardGuard({
  hasChanges,
  reopenSheet,
}: DiscardGuardOptions): (navigate: () => void) => void {
  const { systemUi } = useServices();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return systemUi.requestConfirmation({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
    } else if (isAlreadyDismissed(action)) {
      navigation.dispatch(action);
      if (!(await confirmDiscard())) reopenSheet();
    } else if (await confirmDiscard()) {
      navigation.dispatch(action);
    }
  });

  return (navigate) => {
    isLeavingRef.current = true;
    navigate();
  };
}
