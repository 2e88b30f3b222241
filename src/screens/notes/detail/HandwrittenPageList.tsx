import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HandwritingPage } from '../../../components/handwriting/HandwritingPage';
import { QueryView } from '../../../components/QueryView';
import { ScreenList } from '../../../components/ScreenList';
import { SPACING } from '../../../constants/dimensions';
import { groupStrokesByPage } from '../../../domain/handwriting/pageGeometry';
import { useSavedStrokes } from '../../../hooks/useNote';

interface HandwrittenPageListProps {
  noteId: string;
  header: ReactElement;
  footer: ReactElement;
}

/** The saved pages that have ink. They are virtualised, because Android keeps a bitmap for each mounted one. */
export function HandwrittenPageList({ noteId, header, footer }: HandwrittenPageListProps): ReactElement {
  return (
    <QueryView query={useSavedStrokes(noteId)} layout="text">
      {(strokes) => (
        <ScreenList
          data={groupStrokesByPage(strokes).filter((pageStrokes) => pageStrokes.length > 0)}
          renderItem={({ item, index }) => <HandwritingPage pageIndex={index} strokes={item} />}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.footer}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
