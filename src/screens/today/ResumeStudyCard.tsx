import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatReferences } from '../../domain/references/formatReferences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { StudySession } from '../../models/StudySession';

const STATE_TITLES: Partial<Record<StudySession['state'], string>> = {
  reflecting: 'Finish your reflection',
  praying: 'Return to prayer',
};

export function ResumeStudyCard({ session }: { session: StudySession }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup tone="primary">
      <ListRow
        icon="play"
        tone="solid"
        title={STATE_TITLES[session.state] ?? 'Continue your study'}
        subtitle={formatReferences(session.passages)}
        onPress={() => navigation.navigate('StudySession')}
      />
    </ListGroup>
  );
}
