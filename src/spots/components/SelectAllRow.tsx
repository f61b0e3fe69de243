import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { formatInteger } from '@/units/count';

import { CheckboxIcon } from './CheckboxIcon';

interface SelectAllRowProps {
  isChecked: boolean;
  selectedCount: number;
  totalCount: number;
  onChange(isChecked: boolean): void;
}

export function SelectAllRow({
  isChecked,
  selectedCount,
  totalCount,
  onChange,
}: SelectAllRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label="Select all"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.checkbox}
      >
        <CheckboxIcon isChecked={isChecked} />
        <AppText isBold maxFontSizeMultiplier={1.4}>
          Select all
        </AppText>
      </Touchable>
      <AppText
        variant="secondary"
        color="secondaryText"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.count}
      >
        {`${formatInteger(selectedCount)} of ${formatInteger(totalCount)} selected`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: -6 },
  checkbox: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
  },
  count: { flex: 1, textAlign: 'right', paddingRight: 4 },
});
