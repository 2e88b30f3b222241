import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RecentQueryList } from '../../components/RecentQueryList';
import { ScrollContent } from '../../components/ScrollContent';
import { useRecentQueries } from '../../hooks/useRecentQueries';

const EXAMPLES = [
  { query: 'faith hope', explanation: 'Verses with both words', icon: 'search' },
  { query: '“be still”', explanation: 'An exact phrase', icon: 'align-left' },
  { query: 'forgiv*', explanation: 'Forgive, forgiven, forgiveness', icon: 'star' },
  { query: 'John 3:16', explanation: 'Straight to a passage', icon: 'book-open' },
] as const;

export function VerseSearchIntro({ onSelectQuery }: { onSelectQuery(query: string): void }): ReactElement {
  const { queries, clearQueries } = useRecentQueries('bible');
  return (
    <ScrollContent>
      <RecentQueryList queries={queries} onSelect={onSelectQuery} onClear={clearQueries} />
      <ListGroup label="Ways to search">
        {EXAMPLES.map(({ query, explanation, icon }) => (
          <ListRow
            key={query}
            icon={icon}
            title={query}
            subtitle={explanation}
            onPress={() => onSelectQuery(query)}
          />
        ))}
      </ListGroup>
    </ScrollContent>
  );
}
