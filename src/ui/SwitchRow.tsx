import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { PALETTES } from './palette';
import { usePalette } from './theme';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={10}
          thumbColor={PALETTES.light.card}
          trackColor={{ false: palette.separator, true: palette.accent }}
        />
      }
    />
  );
}
