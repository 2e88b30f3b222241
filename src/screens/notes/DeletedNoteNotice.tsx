import type { ReactElement } from 'react';

import { MissingItem } from '../../components/MissingItem';

export function DeletedNoteNotice(): ReactElement {
  return (
    <MissingItem title="This note was deleted" message="You can restore it from the trash, in Settings." />
  );
}
