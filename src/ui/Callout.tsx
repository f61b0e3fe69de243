import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { applyOpacity, type ColorRole, getTintColor } from './palette';
import { MIN_TOUCH_SIZE, RADII, usePalette } from './theme';
import { Touchable } from './Touchable';

export type CalloutTone = 'info' | 'success' | 'warning' | 'error';

interface CalloutProps {
  tone?: CalloutTone;
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

const TONES: Record<CalloutTone, { color: ColorRole; icon: IconName }> = {
  info: { color: 'accent', icon: 'information-circle' },
  success: { color: 'slack', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning' },
  error: { color: 'danger', icon: 'alert-circle' },
};

export function Callout({ tone = 'info', message, action, onDismiss }: CalloutProps): ReactElement {
  const { color, icon } = TONES[tone];
  const palette = usePalette();
  const backgroundColor = getTintColor(palette, color);
  const borderColor = applyOpacity(palette[color], 0.2);
  return (
    <View style={[styles.callout, { backgroundColor, borderColor }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <View style={styles.content}>
        <AppText
          variant="secondary"
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="secondary" color="accent" isBold>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" background={null} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', paddingLeft: 14, borderWidth: 1, borderRadius: RADII.card },
  icon: { paddingTop: 11 },
  content: { flex: 1, paddingVertical: 12, paddingLeft: 10, paddingRight: 14 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -10 },
});
