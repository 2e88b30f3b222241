import type { ReactElement } from 'react';

import { BAR_MAX_FONT_SCALE } from '../constants/typography';
import type { DraftStatus } from '../services/createDraftAutosaver';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

const LABELS: Record<Exclude<DraftStatus, 'untouched'>, { icon: IconName; text: string }> = {
  pending: { icon: 'more-horizontal', text: 'Draft' },
  saved: { icon: 'check', text: 'Draft saved' },
  failed: { icon: 'alert-circle', text: 'Not saved yet' },
};

/** The autosave status in an editor's header. */
export function DraftStatusLabel({ status }: { status: DraftStatus }): ReactElement | null {
  if (status === 'untouched') return null;
  const { icon, text } = LABELS[status];
  return (
    <Row>
      <Icon name={icon} size="small" color="onHeader" />
      <AppText
        variant="caption"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </Row>
  );
}
