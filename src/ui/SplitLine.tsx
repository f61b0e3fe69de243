import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Children at opposite ends of one line. They wrap where the width or text size requires it. */
export function SplitLine({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
