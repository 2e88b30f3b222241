import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { OccurrencesButton } from '../../components/words/OccurrencesButton';
import { OriginalWordGroup } from '../../components/words/OriginalWordGroup';
import { WordCard } from '../../components/words/WordCard';
import { useLexiconEntry } from '../../hooks/useLexicon';
import type { LexiconEntry } from '../../models/Lexicon';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { RenderingsCard } from './RenderingsCard';

function WordDetails({ entry }: { entry: LexiconEntry }): ReactElement {
  return (
    <>
      <AppText variant="serifHeading">{`“${entry.gloss}”`}</AppText>
      <WordCard entry={entry} englishWord={entry.renderings[0]?.text} />
      {entry.renderings.length > 0 && <RenderingsCard entry={entry} />}
      {entry.rootIds.length > 0 && <OriginalWordGroup label="Related words" strongIds={entry.rootIds} />}
    </>
  );
}

export function WordEntryScreen({ navigation, route }: ScreenProps<'WordEntry'>): ReactElement {
  const entryQuery = useLexiconEntry(route.params.strongId);
  const loadedEntry = entryQuery.data;
  return (
    <Screen
      header={<ScreenHeader title={loadedEntry ? `${loadedEntry.language} word` : 'Word'} />}
      footer={
        loadedEntry &&
        loadedEntry.verseCount > 0 && (
          <ScreenFooter>
            <OccurrencesButton strongId={loadedEntry.strongId} />
          </ScreenFooter>
        )
      }
    >
      <QueryView query={entryQuery}>
        {(entry) => (
          <ScrollContent>
            {entry ? (
              <WordDetails entry={entry} />
            ) : (
              <EmptyState
                icon="type"
                title="We couldn’t find that word"
                message="You can look it up in English instead."
              >
                <Button label="Open the dictionary" onPress={() => navigation.replace('Dictionary')} />
              </EmptyState>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
