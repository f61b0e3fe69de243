import { type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { DAY_MS, HOUR_MS } from '@/time/durations';
import { ActionButton } from '@/ui/ActionButton';
import { AppText } from '@/ui/AppText';
import { PALETTES } from '@/ui/palette';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/ui/theme';

import { DEV_OPTION_CHOICES, type DevOptionName, devOptions } from '../devOptions';
import { advanceClock } from '../standIns/offsetClock';
import { PendingAlertList } from './PendingAlertList';
import { ShareFileButton } from './ShareFileButton';

const OPTION_NAMES = Object.keys(DEV_OPTION_CHOICES) as DevOptionName[];

/** A tab on the left edge that opens the controls of the stand-ins. */
export function DevPanel(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = useSnapshot(devOptions);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      />
    );
  }
  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText variant="title">Dev panel</AppText>
        {OPTION_NAMES.map((name) => (
          <View key={name} style={styles.option}>
            <SectionTitle>{name}</SectionTitle>
            <SegmentedControl<string>
              label={name}
              options={DEV_OPTION_CHOICES[name].map((value) => ({ value, label: value }))}
              value={options[name]}
              onChange={(value) => Object.assign(devOptions, { [name]: value })}
            />
          </View>
        ))}
        <ActionButton
          kind="secondary"
          label="Advance the clock 1 hour"
          onPress={() => advanceClock(HOUR_MS)}
        />
        <ActionButton
          kind="secondary"
          label="Advance the clock 1 day"
          onPress={() => advanceClock(DAY_MS)}
        />
        <ShareFileButton onShared={() => setIsOpen(false)} />
        <ActionButton label="Done" onPress={() => setIsOpen(false)} />
        <PendingAlertList onClose={() => setIsOpen(false)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '28%',
    width: 10,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#7A869480',
  },
  panel: { backgroundColor: PALETTES.light.sheet },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    padding: GUTTER,
    paddingVertical: 56,
  },
  option: { gap: 4 },
});
