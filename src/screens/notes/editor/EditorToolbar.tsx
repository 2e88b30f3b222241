import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../constants/dimensions';
import { formatReferences } from '../../../domain/references/formatReferences';
import type { ReferenceMatch, VerseRef } from '../../../models/VerseRef';

interface EditorToolbarProps {
  /** The icon buttons. */
  children: ReactNode;
  matches: ReferenceMatch[];
  onOpenReference(refs: VerseRef[]): void;
}

/** The bar above the keyboard: tools, then a chip per distinct reference, scrolled to the newest. */
export function EditorToolbar({ children, matches, onOpenReference }: EditorToolbarProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const refsByLabel = new Map(matches.map(({ refs }) => [formatReferences(refs), refs]));
  const scrollToNewest = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <>
      <Divider />
      <Row gap="none" style={styles.bar}>
        {children}
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          onLayout={scrollToNewest}
          onContentSizeChange={scrollToNewest}
          contentContainerStyle={styles.chips}
        >
          {[...refsByLabel].map(([label, refs]) => (
            <Tag
              key={label}
              label={label}
              accessibilityLabel={`Open ${label}`}
              tone="primary"
              onPress={() => onOpenReference(refs)}
            />
          ))}
        </ScrollView>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACING.xs, paddingVertical: SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
