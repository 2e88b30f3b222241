import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { VerseResultCard } from '../../components/bible/VerseResultCard';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenList } from '../../components/ScreenList';
import { formatReferences } from '../../domain/references/formatReferences';
import { formatCount, joinCaption } from '../../domain/text/formatText';
import { useLexiconEntry, useWordOccurrences } from '../../hooks/useLexicon';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { ScreenProps } from '../../models/routes/RootStackParams';

export function WordOccurrencesScreen({ route }: ScreenProps<'WordOccurrences'>): ReactElement {
  const { strongId } = route.params;
  const openReader = useOpenReader();
  const entry = useLexiconEntry(strongId).data;
  const occurrencesQuery = useWordOccurrences(strongId);
  return (
    <Screen header={<ScreenHeader title="Every verse" />}>
      <QueryView query={occurrencesQuery}>
        {(occurrences) => (
          <ScreenList
            data={occurrences}
            pagedQuery={occurrencesQuery}
            keyExtractor={({ ref }) => `${ref.book}.${ref.chapter}.${ref.verseStart}`}
            ListHeaderComponent={
              entry && (
                <AppText variant="caption" color="textSecondary">
                  <AppText variant="lesson">{entry.translit}</AppText>
                  {` · ${entry.gloss} · ${formatCount(entry.verseCount, 'verse')} in the KJV`}
                </AppText>
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="type"
                title="No verses to show"
                message="No verse has been matched to this word."
              />
            }
            renderItem={({ item: { ref, content } }) => (
              <VerseResultCard
                label={joinCaption(formatReferences([ref]), 'KJV')}
                content={content}
                onPress={() => openReader([ref])}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
