import { Fragment, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Divider } from '../../components/Divider';
import { Stack } from '../../components/Stack';
import { formatCount } from '../../domain/text/formatText';
import type { DictionarySense } from '../../models/Dictionary';
import { ReferenceTags } from './ReferenceTags';

const COLLAPSED_SENSE_COUNT = 3;

export function SenseList({ senses }: { senses: DictionarySense[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSenses = isExpanded ? senses : senses.slice(0, COLLAPSED_SENSE_COUNT);
  const hiddenCount = senses.length - visibleSenses.length;
  return (
    <Card>
      {visibleSenses.map(({ partOfSpeech, text, refs }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Stack gap="xs">
            <CardLabel>
              {senses.length > 1 ? `${index + 1}. ${partOfSpeech}` : partOfSpeech || 'Meaning'}
            </CardLabel>
            <AppText variant={index === 0 ? 'note' : 'excerpt'}>{text}</AppText>
            {refs.length > 0 && <ReferenceTags refs={refs} />}
          </Stack>
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="small"
          icon="chevron-down"
          label={formatCount(hiddenCount, 'more meaning')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
