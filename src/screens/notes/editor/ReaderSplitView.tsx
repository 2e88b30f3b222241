import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScriptureReader } from '../../../components/bible/ScriptureReader';
import { SIZES } from '../../../constants/dimensions';
import { formatReferences } from '../../../domain/references/formatReferences';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { Passage } from '../../../models/BibleVerse';
import type { VerseRef } from '../../../models/VerseRef';

interface ReaderSplitViewProps {
  children: ReactNode;
  /** Null gives `children` the whole width. */
  paneRefs: VerseRef[] | null;
  onInsertPassage(passage: Passage): void;
  onClosePane(): void;
}

export function ReaderSplitView({
  children,
  paneRefs,
  onInsertPassage,
  onClosePane,
}: ReaderSplitViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.pane}>{children}</View>
      {paneRefs && (
        <View style={[styles.pane, styles.readerPane]}>
          <ScriptureReader
            key={formatReferences(paneRefs)}
            leading="close"
            onLeadingPress={onClosePane}
            initialRefs={paneRefs}
            onInsertPassage={onInsertPassage}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  readerPane: { borderLeftWidth: SIZES.border, borderLeftColor: colors.border },
}));
