import type { ReactElement } from 'react';

import { ListGroup } from '../ListGroup';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isSelected'
> {
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** A false entry is left out. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu. Pressing a row closes the sheet and then runs the row's action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                {...action}
                hasChevron={false}
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}
