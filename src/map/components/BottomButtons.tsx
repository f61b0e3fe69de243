import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassButton } from '@/ui/GlassButton';
import { GUTTER } from '@/ui/theme';

import { useIsShortScreen } from '../useIsShortScreen';
import { BUTTON_GAP } from '../useMapViewport';

interface BottomButtonsProps {
  isLocating: boolean;
  onLocate(): void;
}

export function BottomButtons({ isLocating, onLocate }: BottomButtonsProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.row}>
      <GlassButton
        icon="layers-outline"
        label="Map layers"
        onPress={() => router.push('/layers')}
      />
      <View style={[styles.group, isShortScreen && styles.sideBySide]}>
        <GlassButton
          icon={isLocating ? 'navigate' : 'navigate-outline'}
          label="Show my position"
          isDisabled={isLocating}
          onPress={onLocate}
        />
        <GlassButton icon="menu" label="Menu" onPress={() => router.push('/menu')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingBottom: BUTTON_GAP,
    pointerEvents: 'box-none',
  },
  group: { gap: BUTTON_GAP, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row' },
});
