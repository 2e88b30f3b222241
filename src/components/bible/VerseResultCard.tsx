import type { ReactElement } from 'react';

import { Card } from '../Card';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { VerseText, type VerseTextProps } from './VerseText';

interface VerseResultCardProps extends Pick<VerseTextProps, 'content'> {
  /** `John 3:16 · KJV` */
  label: string;
  onPress(): void;
}

/** A verse in a list of results, under a reference badge. */
export function VerseResultCard({ label, content, onPress }: VerseResultCardProps): ReactElement {
  return (
    <Card onPress={onPress} accessibilityLabel={`${label}, ${content.text}`}>
      <Row>
        <Tag label={label} tone="primary" />
      </Row>
      <VerseText content={content} />
    </Card>
  );
}
