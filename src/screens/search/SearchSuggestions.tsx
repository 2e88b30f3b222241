import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RecentQueryList } from '../../components/RecentQueryList';
import { ScrollContent } from '../../components/ScrollContent';
import { useRecentQueries } from '../../hooks/useRecentQueries';
import type { SpeakerOption } from '../../models/JournalSearch';

interface SearchSuggestionsProps {
  speakers: readonly SpeakerOption[];
  onSelect(text: string): void;
}

/** What the screen shows before there is a query or a filter. */
export function SearchSuggestions({ speakers: [speaker], onSelect }: SearchSuggestionsProps): ReactElement {
  const { queries, clearQueries } = useRecentQueries('journal');
  const questions = [
    'What did I learn about worry last year?',
    speaker ? `What has ${speaker.name} said about grace?` : 'What are my notes on Romans 8?',
    'What did I pray about last week?',
    'Which prayers were answered this year?',
  ];
  return (
    <ScrollContent>
      <RecentQueryList queries={queries} onSelect={onSelect} onClear={clearQueries} />
      <ListGroup label="Try asking">
        {questions.map((question) => (
          <ListRow
            key={question}
            icon="message-circle"
            title={question}
            hasChevron={false}
            onPress={() => onSelect(question)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        Search your notes, prayers, reflections, highlights and the Bible. Nothing you type leaves this phone.
      </AppText>
    </ScrollContent>
  );
}
