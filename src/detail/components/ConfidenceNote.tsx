import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PredictionPoint } from '@/prediction/predictionPoint';
import { formatConfidence } from '@/slack/slackText';
import { AppText } from '@/ui/AppText';
import { IconDisc } from '@/ui/IconDisc';
import { joinUnits } from '@/ui/joinUnits';
import { RowGroup } from '@/ui/RowGroup';
import { GUTTER } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { listCaveats } from '../detailText';

export function ConfidenceNote({ point }: { point: PredictionPoint }): ReactElement {
  const { isCheckedAgainstTable } = point.confidence;
  return (
    <RowGroup title="How sure are these times?">
      <Touchable onPress={() => router.push('/about')} style={styles.note}>
        <View style={styles.heading}>
          <IconDisc
            icon={isCheckedAgainstTable ? 'checkmark' : 'analytics'}
            color={isCheckedAgainstTable ? 'slack' : 'warning'}
          />
          <AppText isBold style={styles.headline}>
            {joinUnits(formatConfidence(point.confidence))}
          </AppText>
        </View>
        {listCaveats(point).map((caveat) => (
          <AppText key={caveat} variant="secondary" color="secondaryText">
            {caveat}
          </AppText>
        ))}
        <AppText variant="secondary" color="accent" isBold>
          About these predictions
        </AppText>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: { gap: 10, padding: GUTTER },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headline: { flex: 1 },
});
