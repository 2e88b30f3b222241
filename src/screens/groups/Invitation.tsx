import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { HeaderChip } from '../../components/HeaderChip';
import { Sheet } from '../../components/modals/Sheet';
import { HeaderButton } from '../../components/ScreenHeader';
import { Stack } from '../../components/Stack';
import { SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { formatInvitation } from '../../domain/groups/groupCodes';
import { useShareText } from '../../hooks/useShareText';
import type { Group } from '../../models/Group';

interface InvitationProps {
  title: string;
  code: string;
  onCopy?(): void;
}

/** The group's code, with the buttons that pass it on. */
export function Invitation({ title, code, onCopy }: InvitationProps): ReactElement {
  const { copyText, shareText } = useShareText();
  return (
    <Stack>
      <Stack gap="xs">
        <AppText
          variant="title"
          color="primary"
          isCentered
          selectable
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          Anyone with this code can join.
        </AppText>
      </Stack>
      <ButtonRow
        buttons={[
          {
            label: 'Copy code',
            icon: 'copy',
            variant: 'tonal',
            size: 'small',
            onPress() {
              copyText(code, 'Code copied');
              onCopy?.();
            },
          },
          {
            label: 'Share',
            icon: 'share',
            size: 'small',
            onPress: () => shareText(formatInvitation(title, code)),
          },
        ]}
      />
    </Stack>
  );
}

interface InviteButtonProps {
  group: Group;
  /** An icon in place of the code, for a header with a long title or another button. */
  isCompact?: boolean;
}

/** The header's button that opens the invitation. */
export function InviteButton({
  group: { title, code, status },
  isCompact,
}: InviteButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!code || status !== 'member') return null;
  const label = `Invite with code ${code}`;
  return (
    <>
      {isCompact ? (
        <HeaderButton icon="user-plus" label={label} onPress={() => setIsOpen(true)} />
      ) : (
        <View style={styles.chip}>
          <HeaderChip
            label={code}
            trailingIcon="share"
            accessibilityLabel={label}
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      {isOpen && (
        <Sheet title="Invite your group" subtitle={title} onClose={() => setIsOpen(false)}>
          {/* A screen reader cannot reach the confirmation while the modal sheet is open. */}
          <Invitation title={title} code={code} onCopy={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginRight: SPACING.sm },
  code: { letterSpacing: SPACING.sm, paddingLeft: SPACING.sm },
});
