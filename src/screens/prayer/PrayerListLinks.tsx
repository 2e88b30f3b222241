import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { getPrayerTitle } from '../../domain/prayers/getPrayerTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PrayerDraft } from '../../models/Prayer';

export function PrayThroughLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup tone="primary">
      <ListRow
        icon="play"
        tone="solid"
        title="Pray through your list"
        subtitle="One at a time, at your own pace"
        onPress={() => navigation.navigate('PrayThrough')}
      />
    </ListGroup>
  );
}

export function DraftRows({ drafts }: { drafts: PrayerDraft[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      {drafts.map(({ prayerId, content }) => (
        <ListRow
          key={prayerId}
          icon={content.isPrivate ? 'lock' : 'edit-3'}
          tone="accent"
          title={getPrayerTitle(content)}
          subtitle="Draft · Continue writing"
          onPress={() => navigation.navigate('PrayerEditor', { prayerId })}
        />
      ))}
    </ListGroup>
  );
}

export function ArchiveLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="quiet"
      icon="archive"
      label="Archived prayers"
      onPress={() => navigation.navigate('ArchivedPrayers')}
    />
  );
}
