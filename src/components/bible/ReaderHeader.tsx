import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES } from '../../constants/dimensions';
import { FONT_FAMILIES } from '../../constants/typography';
import { formatChapter } from '../../domain/references/formatReferences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBibleVersion } from '../../hooks/useScripture';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { HeaderChip } from '../HeaderChip';
import { HeaderButton, ScreenHeader } from '../ScreenHeader';
import { Row } from '../Stack';
import { PassagePickerSheet } from './PassagePickerSheet';
import { TextOptionsSheet } from './TextOptionsSheet';
import { VersionSheet } from './VersionSheet';

export interface ReaderHeaderProps {
  chapterRef: ChapterRef;
  /** `none` on a tab. */
  leading: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?(): void;
  onOpenRefs(refs: VerseRef[]): void;
}

/** Longer references use the book's abbreviation, so that the chip fits a small phone. */
const MAX_CHIP_LABEL_LENGTH = 11;
/** Below this window width, a back button leaves the chip no room for its chevron. */
const MIN_CHEVRON_WINDOW_WIDTH = 360;

export function ReaderHeader({ chapterRef, onOpenRefs, ...headerProps }: ReaderHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const version = useBibleVersion();
  const [openSheet, setOpenSheet] = useState<'passage' | 'version' | 'text' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const reference = formatChapter(chapterRef);
  const windowWidth = useWindowDimensions().width;
  const isCompact = headerProps.leading !== 'none' && windowWidth < MIN_CHEVRON_WINDOW_WIDTH;

  return (
    <>
      <ScreenHeader
        {...headerProps}
        actions={
          <>
            <HeaderButton
              icon="search"
              label="Search the Bible"
              onPress={() => navigation.push('VerseSearch')}
            />
            <AppPressable
              aria-label="Text options"
              onPress={() => setOpenSheet('text')}
              style={styles.textButton}
            >
              <AppText
                variant="header"
                color="onHeader"
                allowFontScaling={false}
                style={styles.textButtonLabel}
              >
                Aa
              </AppText>
            </AppPressable>
          </>
        }
      >
        <Row>
          <HeaderChip
            label={
              isCompact || reference.length > MAX_CHIP_LABEL_LENGTH
                ? formatChapter(chapterRef, 'short')
                : reference
            }
            accessibilityLabel={`${reference}, choose a passage`}
            trailingIcon={isCompact ? undefined : 'chevron-down'}
            onPress={() => setOpenSheet('passage')}
          />
          <View>
            <HeaderChip
              label={version}
              accessibilityLabel={`${version}, choose a version`}
              onPress={() => setOpenSheet('version')}
            />
          </View>
        </Row>
      </ScreenHeader>
      {openSheet === 'passage' && (
        <PassagePickerSheet currentChapter={chapterRef} onSelect={onOpenRefs} onClose={closeSheet} />
      )}
      {openSheet === 'version' && <VersionSheet reference={reference} onClose={closeSheet} />}
      {openSheet === 'text' && <TextOptionsSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  textButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textButtonLabel: { fontFamily: FONT_FAMILIES.serifSemiBold },
});
