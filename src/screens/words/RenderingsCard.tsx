import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { CountBars } from '../../components/CountBars';
import type { LexiconEntry } from '../../models/Lexicon';

export function RenderingsCard({ entry }: { entry: LexiconEntry }): ReactElement {
  return (
    <Card>
      <CardLabel>How the KJV translates it</CardLabel>
      <CountBars items={entry.renderings.map(({ text, count }) => ({ label: text, count }))} unit="time" />
    </Card>
  );
}
