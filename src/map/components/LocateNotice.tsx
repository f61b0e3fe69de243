import type { ReactElement } from 'react';

import { useServices } from '@/services/services';
import { Callout } from '@/ui/Callout';

import type { LocateFailure } from '../useLocate';

interface LocateNoticeProps {
  failure: LocateFailure;
  onDismiss(): void;
}

const MESSAGES: Record<LocateFailure, string> = {
  denied: 'Location is off for Bayturn in system settings.',
  unavailable: 'Your position could not be found. Try again with a clear view of the sky.',
  outside: 'You are outside Port Phillip and Western Port.',
};

export function LocateNotice({ failure, onDismiss }: LocateNoticeProps): ReactElement {
  const { systemUi } = useServices();
  const settingsAction = { label: 'Open settings', onPress: () => void systemUi.openSettings() };
  return (
    <Callout
      tone={failure === 'outside' ? 'info' : 'warning'}
      message={MESSAGES[failure]}
      action={failure === 'denied' ? settingsAction : undefined}
      onDismiss={onDismiss}
    />
  );
}
