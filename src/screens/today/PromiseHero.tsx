import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerseText } from '../../components/bible/VerseText';
import { HeaderChip } from '../../components/HeaderChip';
import { HeroPanel } from '../../components/HeroPanel';
import { QueryView } from '../../components/QueryView';
import { SheafMark } from '../../components/SheafMark';
import { Row, Stack } from '../../components/Stack';
import { SIZES, SPACING } from '../../constants/dimensions';
import { balanceQuotes } from '../../domain/daily/balanceQuotes';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useOpenReader } from '../../hooks/useOpenReader';
import { usePassage } from '../../hooks/useScripture';
import type { VerseRef } from '../../models/VerseRef';

const WATERMARK = { size: 180, opacity: 0.1 };
const MIN_CONTENT_HEIGHT = 152;
/** A longer promise is set one size smaller, so that its thought stays on the first screen. */
const LARGE_TEXT_MAX_LENGTH = 150;

export function PromiseHero({ promiseRef }: { promiseRef: VerseRef }): ReactElement {
  const { colors } = useAppTheme();
  const openReader = useOpenReader();
  const passageQuery = usePassage([promiseRef]);

  return (
    <HeroPanel>
      <Stack style={styles.content}>
        <View style={styles.watermark}>
          <SheafMark size={WATERMARK.size} color={colors.onHeader} />
        </View>
        <QueryView query={passageQuery} layout="inline">
          {(passage) => (
            <>
              <VerseText
                content={balanceQuotes(passage)}
                variant={passage.text.length > LARGE_TEXT_MAX_LENGTH ? 'scripture' : 'promise'}
                color="onHeader"
              />
              <Row>
                <HeaderChip
                  label={passage.label}
                  trailingIcon="chevron-right"
                  onPress={() => openReader(passage.refs)}
                />
              </Row>
            </>
          )}
        </QueryView>
      </Stack>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    minHeight: MIN_CONTENT_HEIGHT,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  watermark: { position: 'absolute', right: -SPACING.md, bottom: -SPACING.xxl, opacity: WATERMARK.opacity },
});
