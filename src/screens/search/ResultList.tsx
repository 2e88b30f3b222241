import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CardLabel } from '../../components/CardLabel';
import { ScreenList } from '../../components/ScreenList';
import { Row, Stack } from '../../components/Stack';
import { SIZES, SPACING } from '../../constants/dimensions';
import { joinCaption } from '../../domain/text/formatText';
import { useRecentQueries } from '../../hooks/useRecentQueries';
import type { ResultGroup, ResultKind, JournalSearchResult } from '../../models/JournalSearch';
import { PrivatePrayersHint } from './PrivatePrayersHint';
import { ResultCard } from './ResultCard';
import { GROUP_LABELS } from './resultKinds';
import { useOpenResult } from './useOpenResult';

/** The list returns to its top when these change, as after a new filter, but not when a page is added. */
const TOP_ITEM_COUNT = 4;

/** A group stands for its heading. */
type ListItem = JournalSearchResult | ResultGroup;

interface ResultListProps extends Pick<ComponentProps<typeof ScreenList>, 'pagedQuery'> {
  /** Becomes a recent query when a result is opened. */
  text: string;
  items: ListItem[];
  header: ReactElement;
  footer?: ReactNode;
  emptyState?: ReactElement;
  onShowAll?(kind: ResultKind): void;
}

function getItemKey(item: ListItem): string {
  if ('results' in item) return item.kind;
  return `${item.kind}/${'ref' in item ? JSON.stringify(item.ref) : item.id}`;
}

function GroupHeading({
  group,
  onShowAll,
}: Pick<ResultListProps, 'onShowAll'> & { group: ResultGroup }): ReactElement {
  const { kind, totalCount, results } = group;
  return (
    <Row style={styles.heading}>
      <CardLabel>{joinCaption(GROUP_LABELS[kind], totalCount.toLocaleString('en-US'))}</CardLabel>
      {onShowAll && totalCount > results.length && (
        <Button
          label="See all"
          accessibilityLabel={`See all in ${GROUP_LABELS[kind]}`}
          variant="link"
          size="small"
          onPress={() => onShowAll(kind)}
        />
      )}
    </Row>
  );
}

export function ResultList({
  text,
  items,
  header,
  footer,
  emptyState,
  pagedQuery,
  onShowAll,
}: ResultListProps): ReactElement {
  const openResult = useOpenResult();
  const { addQuery } = useRecentQueries('journal');
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const topKeys = items.slice(0, TOP_ITEM_COUNT).map(getItemKey).join();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, topKeys]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('results' in item) return <GroupHeading group={item} onShowAll={onShowAll} />;
    return (
      <ResultCard
        result={item}
        onOpen={() => {
          addQuery(text);
          openResult(item);
        }}
      />
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => ('results' in item ? 'heading' : 'ref' in item ? 'verse' : 'journal')}
      pagedQuery={pagedQuery}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <Stack gap="none" style={styles.footer}>
          {footer}
          <PrivatePrayersHint />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACING.lg },
  footer: { paddingTop: SPACING.md },
  // Its height is a touch target's, which already sets it apart from the cards.
  heading: { justifyContent: 'space-between', minHeight: SIZES.touchTarget, marginBottom: -SPACING.md },
});
