import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatForSpeech } from '@/slack/slackText';
import { AppText } from '@/ui/AppText';
import { Icon, type IconName } from '@/ui/Icon';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { MIN_TOUCH_SIZE, RADII, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { updateFilters, type WindowFilters } from '../filterStore';

type Panel = 'length' | 'turn';

const LENGTH_OPTIONS = [
  { value: 0, label: 'Any' },
  { value: 15, label: '15 min' },
  { value: 30, label: '30 min' },
  { value: 45, label: '45 min' },
  { value: 60, label: '1 h' },
];

const TURN_OPTIONS: { value: WindowFilters['turn']; label: string }[] = [
  { value: 'any', label: 'Either' },
  { value: 'floodToEbb', label: 'Ebb begins' },
  { value: 'ebbToFlood', label: 'Flood begins' },
];

const CHIP_HEIGHT = 36;

interface FilterChipProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  /** Set for a chip that opens a panel. Otherwise the chip is a switch. */
  isExpanded?: boolean;
  onPress(): void;
}

function FilterChip({ label, icon, isActive, isExpanded, onPress }: FilterChipProps): ReactElement {
  const palette = usePalette();
  const color = isActive ? 'onAccent' : 'text';
  const isSwitch = isExpanded === undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={formatForSpeech(label)}
      aria-checked={isSwitch ? isActive : undefined}
      aria-expanded={isExpanded}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isActive ? palette.accent : palette.card }]}
    >
      {isSwitch && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" color={color} isBold={isActive} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      {!isSwitch && <Icon name={icon} size={14} color={color} />}
    </Touchable>
  );
}

export function FilterBar({ filters }: { filters: WindowFilters }): ReactElement {
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const { isDaylightOnly, minLengthMin, turn } = filters;
  const lengthLabel = LENGTH_OPTIONS.find(
    ({ value }) => value > 0 && value === minLengthMin,
  )?.label;
  const turnLabel = TURN_OPTIONS.find(({ value }) => value !== 'any' && value === turn)?.label;

  function getPanelProps(panel: Panel): Pick<FilterChipProps, 'icon' | 'isExpanded' | 'onPress'> {
    const isExpanded = openPanel === panel;
    return {
      isExpanded,
      icon: isExpanded ? 'chevron-up' : 'chevron-down',
      onPress: () => setOpenPanel(isExpanded ? null : panel),
    };
  }

  function chooseOption(changes: Partial<WindowFilters>): void {
    updateFilters(changes);
    setOpenPanel(null);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <FilterChip
          label="Daylight"
          icon="sunny"
          isActive={isDaylightOnly}
          onPress={() => updateFilters({ isDaylightOnly: !isDaylightOnly })}
        />
        <FilterChip
          label={lengthLabel ? `${lengthLabel}+` : 'Length'}
          isActive={minLengthMin > 0}
          {...getPanelProps('length')}
        />
        <FilterChip
          label={turnLabel ?? 'Turn'}
          isActive={turn !== 'any'}
          {...getPanelProps('turn')}
        />
      </View>
      {openPanel === 'length' && (
        <SegmentedControl
          label="Minimum length"
          options={LENGTH_OPTIONS}
          value={minLengthMin}
          onChange={(value) => chooseOption({ minLengthMin: value })}
        />
      )}
      {openPanel === 'turn' && (
        <SegmentedControl
          label="Turn direction"
          options={TURN_OPTIONS}
          value={turn}
          onChange={(value) => chooseOption({ turn: value })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
});
