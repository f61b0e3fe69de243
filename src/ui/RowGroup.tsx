import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { joinUnits } from './joinUnits';
import { SectionTitle } from './SectionTitle';
import { GUTTER } from './theme';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          {joinUnits(footnote)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  footnote: { paddingHorizontal: GUTTER },
});
