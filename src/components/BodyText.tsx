import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SIZES, SPACING } from '../constants/dimensions';
import { parseBodyLines, type BodyLine } from '../domain/notes/parseBodyLines';
import { createThemedStyles } from '../hooks/createThemedStyles';
import type { VerseRef } from '../models/VerseRef';
import { AppText } from './AppText';
import { LinkedText } from './LinkedText';

interface BodyTextProps {
  body: string;
  onOpenReference(refs: VerseRef[]): void;
  /** Receives the index in `body` of the end of the pressed line. Without it the text is selectable. */
  onPressLine?(endIndex: number): void;
}

function BodyLineView({
  line,
  onOpenReference,
  onPressLine,
}: Omit<BodyTextProps, 'body'> & { line: BodyLine }): ReactElement {
  const styles = useStyles();
  const isQuotation = line.kind === 'quotation';
  // An editable line keeps the position that it has in the input that replaces it.
  const hasMargin = isQuotation && !onPressLine;
  return (
    <View style={[styles.line, isQuotation && styles.quotation, hasMargin && styles.quotationMargin]}>
      {line.kind === 'bullet' && (
        <AppText aria-hidden variant="note" color="primary" style={styles.bullet}>
          •
        </AppText>
      )}
      <LinkedText
        // An empty Text has no height.
        text={line.text || '\u00A0'}
        color={isQuotation ? 'textSecondary' : 'text'}
        selectable={!onPressLine}
        suppressHighlighting
        onPress={onPressLine && (() => onPressLine(line.startIndex + line.text.length))}
        onOpenReference={onOpenReference}
        style={styles.text}
      />
    </View>
  );
}

/** A note's or prayer's plain text, read with bullets, quotations and reference links. */
export function BodyText({ body, ...lineProps }: BodyTextProps): ReactElement {
  return (
    <View>
      {parseBodyLines(body).map((line) => (
        <BodyLineView key={line.startIndex} line={line} {...lineProps} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row' },
  text: { flex: 1 },
  bullet: { flexShrink: 0, paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  quotationMargin: { marginVertical: SPACING.sm },
  quotation: {
    paddingLeft: SPACING.md,
    borderLeftWidth: SIZES.accentBar,
    borderLeftColor: colors.primary,
  },
}));
