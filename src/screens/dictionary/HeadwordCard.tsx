import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DictionarySummary } from '../../models/Dictionary';

const KIND_LABELS = { word: null, name: 'Name', topic: 'Subject' } as const;

export function HeadwordCard({
  summary: { headword, kind, summary },
}: {
  summary: DictionarySummary;
}): ReactElement {
  const navigation = useAppNavigation();
  const kindLabel = KIND_LABELS[kind];
  return (
    <Card
      accessibilityLabel={`${headword}: ${summary}`}
      onPress={() => navigation.push('DictionaryEntry', { headword })}
    >
      <Row>
        <Stack gap="xs" isFlexible>
          <Row isWrapping>
            <AppText variant="heading">{headword}</AppText>
            {kindLabel && <Tag label={kindLabel} />}
          </Row>
          <AppText variant="excerpt" color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
