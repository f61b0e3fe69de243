import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { closeSheet } from './sheetNavigation';
import { StorageFaultNotice } from './StorageFaultNotice';
import { GUTTER, MAX_CONTENT_WIDTH, usePalette } from './theme';

export interface SheetTitleBarProps {
  title: string;
  subtitle?: string;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  /** Controls that stay fixed under the title while the content scrolls. */
  toolbar?: ReactNode;
  onClose?(): void;
}

/** The title bar never scrolls, so a long title must leave room for the content. */
const MAX_LARGE_TITLE_LENGTH = 20;
const MAX_TITLE_FONT_SCALES = { title: 1.5, headline: 1.4 };

export function SheetTitleBar({
  title,
  subtitle,
  actions,
  toolbar,
  onClose = closeSheet,
}: SheetTitleBarProps): ReactElement {
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title';
  return (
    // An iOS form sheet measures its first native child as the header, so it must not be flattened.
    <View collapsable={false} style={{ backgroundColor: usePalette().sheet }}>
      <View style={styles.content}>
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={titleVariant}
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[titleVariant]}
            >
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="secondary" color="secondaryText" maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {toolbar}
        <StorageFaultNotice />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 20,
    paddingBottom: 10,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
});
