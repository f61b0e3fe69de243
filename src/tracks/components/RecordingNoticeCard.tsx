import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useServices } from '@/services/services';
import { Callout, type CalloutTone } from '@/ui/Callout';

import { startRecording } from '../recorder';
import { dismissRecordingNotice, type RecordingNotice } from '../recordingStore';

type NoticeAction = 'settings' | 'retry' | 'tracks';

const NOTICES: Record<
  RecordingNotice,
  { tone: CalloutTone; message: string; action?: NoticeAction }
> = {
  permissionDenied: {
    tone: 'warning',
    message: 'Bayturn needs your location to record a track. Allow it in system settings.',
    action: 'settings',
  },
  locationDisabled: {
    tone: 'warning',
    message: 'Location is turned off on this phone. Turn it on to record a track.',
    action: 'retry',
  },
  approximateLocation: {
    tone: 'warning',
    message: 'A track needs your precise location. Allow it in system settings.',
    action: 'settings',
  },
  startFailed: { tone: 'error', message: 'Recording could not start.', action: 'retry' },
  storageFull: {
    tone: 'error',
    message: 'Recording could not start. Free some space on your phone.',
    action: 'retry',
  },
  foregroundOnly: {
    tone: 'warning',
    message: 'Recording will pause while the screen is off. Keep Bayturn open.',
  },
  noPoints: {
    tone: 'info',
    message: 'No track was saved, because GPS had not found your position yet.',
  },
  interrupted: {
    tone: 'info',
    message: 'A recording was interrupted. The track up to that point has been saved.',
    action: 'tracks',
  },
};

export function RecordingNoticeCard({ notice }: { notice: RecordingNotice }): ReactElement {
  const services = useServices();
  const { tone, message, action } = NOTICES[notice];
  const actions: Record<NoticeAction, { label: string; onPress(): void }> = {
    settings: {
      label: 'Open settings',
      onPress: () => {
        dismissRecordingNotice();
        void services.systemUi.openSettings();
      },
    },
    retry: { label: 'Try again', onPress: () => void startRecording(services) },
    tracks: {
      label: 'See tracks',
      onPress: () => {
        dismissRecordingNotice();
        router.push('/tracks');
      },
    },
  };
  return (
    <Callout
      tone={tone}
      message={message}
      action={action && actions[action]}
      onDismiss={dismissRecordingNotice}
    />
  );
}
