import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, SPACING } from '../constants/dimensions';
import { useContentPadding } from './useContentPadding';

export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  hasFloatingButton?: boolean;
  /** An infinite query, whose next page is fetched near the end of the list. */
  pagedQuery?: PagedQuery;
}

function ItemGap(): ReactElement {
  return <View style={styles.itemGap} />;
}

/** A screen's virtualised column of cards. Rows are recycled, so they must keep no local state. */
export function ScreenList<Item>({
  hasFloatingButton = false,
  pagedQuery,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = useContentPadding(hasFloatingButton) + keyboardHeight;
  return (
    <View style={styles.column}>
      <FlashList
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponentStyle={styles.header}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        // The default anchors the first visible row, which would hide a row inserted at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        onEndReached={() => {
          if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) pagedQuery.fetchNextPage();
        }}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom }}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  header: { paddingBottom: SPACING.md },
  itemGap: { height: SPACING.md },
});
