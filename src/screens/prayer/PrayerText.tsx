import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BodyText } from '../../components/BodyText';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { formatReferences } from '../../domain/references/formatReferences';
import { useOpenReader } from '../../hooks/useOpenReader';
import type { Prayer } from '../../models/Prayer';

/** A prayer's title, text, verse and themes. */
export function PrayerText({ prayer, caption }: { prayer: Prayer; caption: string }): ReactElement {
  const openReader = useOpenReader();
  const { title, body, ref, themes, isPrivate } = prayer;
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </Stack>
      {body.trim() !== '' && <BodyText body={body.trim()} onOpenReference={openReader} />}
      {(ref !== null || themes.length > 0 || isPrivate) && (
        <Row isWrapping>
          {ref && <Tag tone="primary" label={formatReferences([ref])} onPress={() => openReader([ref])} />}
          {themes.map((theme) => (
            <Tag key={theme} label={theme} />
          ))}
          {isPrivate && <Tag icon="lock" label="Private" />}
        </Row>
      )}
    </Stack>
  );
}
