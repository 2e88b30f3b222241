import { useState, type ReactElement } from 'react';

import { HIGHLIGHT_STYLES } from '../../components/bible/highlightStyles';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { joinCaption } from '../../domain/text/formatText';
import { useHighlightActions, useHighlightCounts, useHighlightList } from '../../hooks/useHighlights';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../models/Highlight';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { FilterBar } from './FilterBar';
import { HighlightCard } from './HighlightCard';

export function HighlightListScreen({ navigation }: ScreenProps<'Highlights'>): ReactElement {
  const [colorFilter, setColorFilter] = useState<HighlightColor | null>(null);
  const { data: counts = {} } = useHighlightCounts();
  const listQuery = useHighlightList(colorFilter);
  const { clearColors } = useHighlightActions();
  const hasHighlights = Object.keys(counts).length > 0;

  const emptyState =
    hasHighlights && colorFilter ? (
      <EmptyState
        icon="bookmark"
        title={`Nothing in ${colorFilter}`}
        message="Your highlights are in other colors."
      >
        <Button label="Show all colors" variant="tonal" onPress={() => setColorFilter(null)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="bookmark"
        title="No highlights yet"
        message="Tap a verse as you read and choose a color. The verses you mark gather here."
      >
        <Button
          label="Open the Bible"
          icon="book-open"
          onPress={() => navigation.popTo('Tabs', { screen: 'Bible' })}
        />
      </EmptyState>
    );

  return (
    <Screen header={<ScreenHeader title="Highlights" />}>
      {hasHighlights && (
        <FilterBar label="Color">
          <ChipRow>
            <Chip
              role="radio"
              label="All"
              isSelected={colorFilter === null}
              onPress={() => setColorFilter(null)}
            />
            {HIGHLIGHT_COLORS.map((color) => (
              <Chip
                key={color}
                role="radio"
                label={joinCaption(HIGHLIGHT_STYLES[color].label, counts[color]?.toLocaleString('en-US'))}
                isSelected={colorFilter === color}
                onPress={() => setColorFilter(color)}
              />
            ))}
          </ChipRow>
        </FilterBar>
      )}
      <QueryView query={listQuery}>
        {(highlights) => (
          <ScreenList
            key={colorFilter}
            data={highlights}
            pagedQuery={listQuery}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={emptyState}
            renderItem={({ item: highlight }) => (
              <HighlightCard
                highlight={highlight}
                onOpen={() => navigation.push('Reader', { refs: [highlight.ref] })}
                onRemove={() => clearColors(highlight.ref, { [highlight.ref.verseStart]: highlight.color })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
