import type { ReactElement } from 'react';

import { TEXT_VARIANTS } from '../constants/typography';
import { splitIntoRuns } from '../domain/bible/splitIntoRuns';
import { AppText, type AppTextProps } from './AppText';
import { TextRuns } from './bible/TextRuns';

interface MarkedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** `endIndex` is exclusive. Ranges may overlap. */
  ranges: readonly { startIndex: number; endIndex: number }[];
}

/** Text with its search matches marked. */
export function MarkedText({
  text,
  ranges,
  variant = 'excerpt',
  ...textProps
}: MarkedTextProps): ReactElement {
  const spans = ranges.map((range) => ({ ...range, style: 'match' as const }));
  return (
    <AppText {...textProps} variant={variant}>
      <TextRuns runs={splitIntoRuns(text, spans)} fontSize={TEXT_VARIANTS[variant].fontSize} />
    </AppText>
  );
}
