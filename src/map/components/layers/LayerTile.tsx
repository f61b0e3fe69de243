import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { LayerPreview, type PreviewName } from './LayerPreview';

interface LayerTileProps {
  name: PreviewName;
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function LayerTile({
  name,
  label,
  role,
  isSelected,
  isLocked,
  isDisabled,
  onPress,
}: LayerTileProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-label={isLocked ? `${label}, locked` : label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isSelected && { borderColor: palette.accent }]}>
        <View style={styles.preview}>
          <LayerPreview name={name} />
        </View>
        {(isSelected || isLocked) && (
          <View
            style={[styles.mark, { backgroundColor: isLocked ? palette.card : palette.accent }]}
          >
            <Icon
              name={isLocked ? 'lock-closed' : 'checkmark'}
              size={14}
              color={isLocked ? 'accent' : 'onAccent'}
            />
          </View>
        )}
      </View>
      <AppText
        variant="secondary"
        isBold={isSelected}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 3 },
  ring: {
    padding: 2,
    borderWidth: 2.5,
    borderColor: 'transparent',
    borderRadius: RADII.control + 4,
  },
  preview: { height: 64, overflow: 'hidden', borderRadius: RADII.control },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
  label: { textAlign: 'center' },
});
