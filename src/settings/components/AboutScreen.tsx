import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTidalModel } from '@/services/tidalModelStore';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Icon } from '@/ui/Icon';
import { ListRow, type ListRowProps } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';

import { BUREAU_CONDITIONS_URL, DATA_CREDITS } from '../dataCredits';

function getLinkProps(url: string): Pick<ListRowProps, 'trailing' | 'onPress'> {
  return {
    trailing: <Icon name="open-outline" size={20} color="accent" />,
    onPress: () => void Linking.openURL(url),
  };
}

export function AboutScreen(): ReactElement {
  const { medianMin, percentile95Min } = getTidalModel().ripSlackError;
  return (
    <Sheet title="About">
      <View style={styles.header}>
        <BrandMark size={64} />
        <View style={styles.headerText}>
          <AppText variant="headline">Bayturn {Constants.expoConfig?.version}</AppText>
          <AppText variant="secondary" color="secondaryText">
            Currents from a tidal model of both bays, worked out on your phone.
          </AppText>
        </View>
      </View>
      <RowGroup
        title="How far to trust it"
        footnote="Wind and air pressure shift the turn at every site, the Rip included."
      >
        <ListRow
          icon="checkmark-circle"
          iconColor="slack"
          title="The Rip is checked"
          subtitle={`On months of the official table left out of the fit, half of the slacks fell within ${Math.ceil(medianMin)} min and 19 in 20 within ${Math.ceil(percentile95Min)} min. The table is itself a prediction.`}
        />
        <ListRow
          icon="help-circle"
          iconColor="warning"
          title="Everywhere else is modelled"
          subtitle="No slack has been measured there. Each ± figure is how far the time moved when the model’s friction, grid and depths were changed, and is never under 30 min. The real error can be larger."
        />
        <ListRow
          icon="analytics"
          iconColor="warning"
          title="Some depths are estimated"
          subtitle="Most of Western Port and the north of Port Phillip have no survey in the model. Their contours are dashed."
        />
        <ListRow icon="water" iconColor="warning" title="Waves are not yet checked against buoys" />
      </RowGroup>
      <RowGroup title="Bureau of Meteorology">
        <ListRow
          title="Not endorsed by the Bureau"
          subtitle="Bayturn’s predictions derive from modified Bureau of Meteorology data. They are not the official tables."
        />
        <ListRow title="The Bureau’s conditions of use" {...getLinkProps(BUREAU_CONDITIONS_URL)} />
      </RowGroup>
      <RowGroup title="Credits">
        {DATA_CREDITS.map(({ publisher, contribution, url }) => (
          <ListRow
            key={publisher}
            title={publisher}
            subtitle={contribution}
            {...(url && getLinkProps(url))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  headerText: { flex: 1, gap: 2 },
});
