import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardLabel } from '../../../components/CardLabel';
import { Notice } from '../../../components/Notice';
import { ScreenList } from '../../../components/ScreenList';
import { formatCount } from '../../../domain/text/formatText';
import type { OutlineError } from '../../../models/Outline';
import { FormatExample } from './FormatExample';

function ErrorCard({ error }: { error: OutlineError }): ReactElement {
  return (
    <Card>
      <CardLabel color="error">{`Line ${error.lineNumber}`}</CardLabel>
      <AppText selectable>{error.message}</AppText>
    </Card>
  );
}

export function ImportErrorList({
  fileName,
  errors,
}: {
  fileName: string;
  errors: OutlineError[];
}): ReactElement {
  return (
    <ScreenList
      data={errors}
      renderItem={({ item }) => <ErrorCard error={item} />}
      ListHeaderComponent={
        <Notice
          tone="error"
          title="Nothing was imported"
          message={`${fileName} has ${formatCount(errors.length, 'thing')} to fix. Make the changes, then choose the file again.`}
        />
      }
      ListFooterComponent={FormatExample}
    />
  );
}
