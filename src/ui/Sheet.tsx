import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetTitleBar, type SheetTitleBarProps } from './SheetTitleBar';
import { GUTTER, MAX_CONTENT_WIDTH } from './theme';

interface SheetProps extends SheetTitleBarProps, Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
}

/** Props for the one ScrollView, FlatList or SectionList that follows a `SheetTitleBar`. */
export function useSheetScrollProps(gap: number = GUTTER): ScrollViewProps {
  const insets = useSafeAreaInsets();
  return {
    // Android's sheet yields the drag to its content only when nested scrolling is enabled.
    nestedScrollEnabled: true,
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    style: { flex: 1 },
    contentContainerStyle: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      gap,
      paddingHorizontal: GUTTER,
      paddingTop: 4,
      paddingBottom: insets.bottom + 2 * GUTTER,
    },
  };
}

/**
 * The content of a form sheet. An iOS form sheet sizes a scroll view only when the route renders
 * exactly one header and one scroll view as siblings, so a sheet has no wrapper and no footer.
 */
export function Sheet({ children, refreshControl, ...titleBarProps }: SheetProps): ReactElement {
  const scrollProps = useSheetScrollProps();
  return (
    <>
      <SheetTitleBar {...titleBarProps} />
      <ScrollView {...scrollProps} refreshControl={refreshControl}>
        {children}
      </ScrollView>
    </>
  );
}
