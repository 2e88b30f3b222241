import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Group } from '../../models/Group';

export const AVATAR_SIZES = { small: 28, regular: 32, large: SIZES.iconTile };

const MAX_STACK_COUNT = 4;
const BACKGROUNDS: ColorName[] = [
  'highlightBlue',
  'highlightPink',
  'highlightGreen',
  'highlightYellow',
  'highlightPurple',
];

interface MemberAvatarProps {
  group: Group;
  memberId: string;
  size?: keyof typeof AVATAR_SIZES;
}

/** Decorative: the member's initial on a colour that is the same on every phone. */
export function MemberAvatar({ group, memberId, size = 'regular' }: MemberAvatarProps): ReactElement {
  const { colors } = useAppTheme();
  const memberIndex = group.members.findIndex(({ id }) => id === memberId);
  const [initial] = Array.from(group.members[memberIndex]?.displayName ?? '');
  const backgroundColor = colors[BACKGROUNDS[memberIndex % BACKGROUNDS.length] ?? 'surfaceVariant'];
  const diameter = AVATAR_SIZES[size];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor, width: diameter, height: diameter }]}>
      <AppText variant={size === 'large' ? 'heading' : 'tagStrong'} allowFontScaling={false}>
        {initial?.toUpperCase()}
      </AppText>
    </View>
  );
}

/** The first few of `memberIds`, overlapping. */
export function AvatarStack({
  group,
  memberIds,
}: {
  group: Group;
  memberIds: string[];
}): ReactElement | null {
  const { colors } = useAppTheme();
  if (memberIds.length === 0) return null;
  return (
    <Row gap="none">
      {memberIds.slice(0, MAX_STACK_COUNT).map((memberId, index) => (
        <View
          key={memberId}
          style={[styles.ring, index > 0 && styles.overlap, { backgroundColor: colors.surface }]}
        >
          <MemberAvatar group={group} memberId={memberId} size="small" />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  ring: { padding: SIZES.border, borderRadius: RADIUS.full },
  overlap: { marginLeft: -SPACING.xs },
});
