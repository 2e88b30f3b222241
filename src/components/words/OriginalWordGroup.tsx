import type { ReactElement } from 'react';

import { joinCaption } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWordSummaries } from '../../hooks/useLexicon';
import type { StrongId } from '../../models/Lexicon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';

interface OriginalWordGroupProps {
  label: string;
  strongIds: readonly StrongId[];
}

/** A row per original word, each opening its entry. */
export function OriginalWordGroup({ label, strongIds }: OriginalWordGroupProps): ReactElement {
  const navigation = useAppNavigation();
  const summariesQuery = useWordSummaries(strongIds);
  return (
    <QueryView query={summariesQuery} layout="inline">
      {(summaries) => (
        <ListGroup label={label}>
          {summaries.map(({ strongId, translit, language, gloss }) => (
            <ListRow
              key={strongId}
              title={translit}
              subtitle={joinCaption(language, gloss)}
              onPress={() => navigation.push('WordEntry', { strongId })}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
