import { useSetGroupMemberHidden } from '../../hooks/useGroupActions';
import type { GroupMember } from '../../models/Group';
import { showSnackbar } from '../../stores/snackbarStore';

/** Returns the function that hides a member's posts on this phone, with Undo, or shows them again. */
export function useToggleMemberHidden(groupId: string): (member: GroupMember) => void {
  const { mutate: setMemberHidden } = useSetGroupMemberHidden(groupId);

  return ({ id: memberId, displayName, isHidden }) => {
    const showPosts = (): void => setMemberHidden({ memberId, isHidden: false });
    if (isHidden) return showPosts();
    const snackbar = {
      message: `Posts by ${displayName} are hidden`,
      action: { label: 'Undo', onPress: showPosts },
    };
    setMemberHidden({ memberId, isHidden: true }, { onSuccess: () => showSnackbar(snackbar) });
  };
}
