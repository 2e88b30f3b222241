import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/dimensions';
import type { WordInContext } from '../../domain/dictionary/selectGloss';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEnglishGloss } from '../../hooks/useDictionary';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { CardLabel } from '../CardLabel';
import { Icon } from '../Icon';
import { QueryView } from '../QueryView';
import { Stack } from '../Stack';

/** The dictionary's sense of an English word, which opens its entry. Nothing when there is no entry. */
export function EnglishGloss(context: WordInContext): ReactElement {
  const navigation = useAppNavigation();
  const glossQuery = useEnglishGloss(context);
  return (
    <QueryView query={glossQuery} layout="inline">
      {(gloss) =>
        gloss && (
          <AppPressable
            aria-label={`In English, ${gloss.headword}: ${gloss.text} Open in the dictionary`}
            onPress={() => navigation.push('DictionaryEntry', { headword: gloss.headword })}
            style={styles.row}
          >
            <Stack gap="xs" isFlexible>
              <CardLabel>{`In English: ${gloss.headword}`}</CardLabel>
              <AppText variant="excerpt">{gloss.text}</AppText>
            </Stack>
            <Icon name="chevron-right" />
          </AppPressable>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.xs,
  },
});
