import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { FormatExample } from './FormatExample';

export function ImportIntroduction(): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon="download"
        title="Bring in sermon outlines"
        message="Choose a JSON file. You’ll see what’s in it before anything is added."
      />
      <FormatExample />
    </ScrollContent>
  );
}
