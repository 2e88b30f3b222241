import type { ReactElement } from 'react';

import { TEXT_VARIANTS } from '../../constants/typography';
import { describeOmittedVerse } from '../../domain/bible/createPassage';
import { splitIntoRuns } from '../../domain/bible/splitIntoRuns';
import type { BibleVerse } from '../../models/BibleVerse';
import { AppText, type AppTextProps } from '../AppText';
import { TextRuns } from './TextRuns';

export interface VerseTextProps extends Omit<AppTextProps, 'children'> {
  /** A `Passage` or a `BibleVerse`. */
  content: Pick<BibleVerse, 'version' | 'text' | 'spans'>;
}

/** Scripture with its italics, small-capital LORD and marked matches, or a note that the version omits it. */
export function VerseText({ content, variant = 'excerpt', ...textProps }: VerseTextProps): ReactElement {
  return (
    <AppText {...textProps} variant={content.text === '' ? 'caption' : variant}>
      {content.text === '' ? (
        describeOmittedVerse(content.version)
      ) : (
        <TextRuns
          runs={splitIntoRuns(content.text, content.spans)}
          fontSize={TEXT_VARIANTS[variant].fontSize}
        />
      )}
    </AppText>
  );
}
