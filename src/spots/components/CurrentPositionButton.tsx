import { type ReactElement, useState } from 'react';

import type { Position } from '@/prediction/geometry';
import { useServices } from '@/services/services';
import { ActionButton } from '@/ui/ActionButton';
import { Callout } from '@/ui/Callout';
import { formatDistance } from '@/units/length';

interface Notice {
  message: string;
  hasSettingsLink: boolean;
}

/** A fix that is less accurate than this is used with a warning. */
const GOOD_ACCURACY_M = 50;

const DENIED_NOTICE: Notice = {
  message: 'Location is off for Bayturn. Allow it in system settings, or type the position.',
  hasSettingsLink: true,
};
const NO_FIX_NOTICE: Notice = {
  message: 'Your position could not be found. Check that location is on, and try again outdoors.',
  hasSettingsLink: false,
};

function getAccuracyNotice(accuracyM: number): Notice | null {
  if (accuracyM <= GOOD_ACCURACY_M) return null;
  const amount = Number.isFinite(accuracyM) ? formatDistance(accuracyM) : 'well';
  return {
    message: `Your position may be ${amount} out. Check the pin before you save.`,
    hasSettingsLink: false,
  };
}

interface CurrentPositionButtonProps {
  onPosition(position: Position): void;
}

export function CurrentPositionButton({ onPosition }: CurrentPositionButtonProps): ReactElement {
  const { locationSource, systemUi } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function requestPosition(): Promise<Notice | null> {
    if ((await locationSource.requestPermission()) === 'denied') return DENIED_NOTICE;
    const fix = await locationSource.getCurrentFix();
    onPosition(fix);
    return getAccuracyNotice(fix.accuracyM);
  }

  async function handlePress(): Promise<void> {
    setIsLocating(true);
    setNotice(null);
    setNotice(await requestPosition().catch(() => NO_FIX_NOTICE));
    setIsLocating(false);
  }

  return (
    <>
      <ActionButton
        kind="secondary"
        icon="navigate"
        label={isLocating ? 'Finding your position…' : 'Use my position'}
        isBusy={isLocating}
        onPress={handlePress}
      />
      {notice && (
        <Callout
          tone="warning"
          message={notice.message}
          action={
            notice.hasSettingsLink
              ? { label: 'Open settings', onPress: () => void systemUi.openSettings() }
              : undefined
          }
        />
      )}
    </>
  );
}
