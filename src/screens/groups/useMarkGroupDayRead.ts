import { useSetGroupDayRead } from '../../hooks/useGroupActions';
import { playHaptic } from '../../services/playHaptic';

/** Returns the function that marks or unmarks a day, with a haptic once a mark is stored. */
export function useMarkGroupDayRead(groupId: string): (dayIndex: number, isRead: boolean) => void {
  const { mutate: setDayRead } = useSetGroupDayRead();
  return (dayIndex, isRead) =>
    setDayRead({ groupId, dayIndex, isRead }, { onSuccess: isRead ? playHaptic : undefined });
}
