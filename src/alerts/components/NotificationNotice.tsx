import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSnapshot } from 'valtio';

import { useServices } from '@/services/services';
import { Callout } from '@/ui/Callout';

import { alertStore, requestAlertPermission } from '../alertStore';

interface NotificationNoticeProps {
  /** Whether the user has asked for an alert here. Until then only a denial is worth showing. */
  isAlertExpected: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says why alerts will not arrive. Renders nothing when they will. */
export function NotificationNotice({
  isAlertExpected,
  style,
}: NotificationNoticeProps): ReactElement | null {
  const services = useServices();
  const { permission, hasFailed } = useSnapshot(alertStore);

  if (permission === 'denied' || (permission === 'undetermined' && isAlertExpected)) {
    const action =
      permission === 'denied'
        ? { label: 'Open settings', onPress: () => void services.systemUi.openSettings() }
        : { label: 'Allow notifications', onPress: () => void requestAlertPermission(services) };
    return (
      <View style={style}>
        <Callout tone="warning" message="Notifications off in system settings." action={action} />
      </View>
    );
  }
  if (!hasFailed || !isAlertExpected) return null;
  return (
    <View style={style}>
      <Callout
        tone="error"
        message="Your phone did not accept the alerts, so some may not arrive. Bayturn tries again every minute while it is open."
      />
    </View>
  );
}
