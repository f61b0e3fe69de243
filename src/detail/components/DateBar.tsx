import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsAllowed } from '@/billing/entitlementStore';
import { openPaywall } from '@/billing/openPaywall';
import { useServices } from '@/services/services';
import { formatRelativeDate } from '@/time/formatTime';
import { addCalendarDays } from '@/time/melbourneTime';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { SelectedDay } from '../useSelectedDay';

/** Day stepping and the date picker. Without "anyDate" each control opens the Paywall. */
export function DateBar({ selectedDay }: { selectedDay: SelectedDay }): ReactElement {
  const { date, today, selectDate } = selectedDay;
  const { DatePicker } = useServices();
  const isAllowed = useIsAllowed('anyDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRelativeDate(date, today);

  function runIfAllowed(action: () => void): void {
    if (isAllowed) action();
    else openPaywall('anyDate');
  }

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          background={null}
          onPress={() => runIfAllowed(() => selectDate(addCalendarDays(date, -1)))}
        />
        <Touchable
          aria-label={`Choose a date${isAllowed ? '' : ', locked'}. ${dateText}`}
          aria-expanded={isAllowed && isPickerOpen}
          onPress={() => runIfAllowed(() => setIsPickerOpen(!isPickerOpen))}
          style={styles.date}
        >
          <Icon name={isAllowed ? 'calendar-outline' : 'lock-closed'} size={17} color="accent" />
          <AppText isBold maxFontSizeMultiplier={1.4} style={styles.dateText}>
            {dateText}
          </AppText>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label="Next day"
          background={null}
          onPress={() => runIfAllowed(() => selectDate(addCalendarDays(date, 1)))}
        />
      </View>
      {isAllowed && isPickerOpen && (
        <View style={styles.picker}>
          <DatePicker mode="date" value={date} onChange={selectDate} />
          <ActionButton kind="plain" label="Done" onPress={() => setIsPickerOpen(false)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  date: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  dateText: { flexShrink: 1, textAlign: 'center' },
  picker: { paddingHorizontal: 8 },
});
