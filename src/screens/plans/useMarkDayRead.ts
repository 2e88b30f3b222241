import { useSetPlanDayRead } from '../../hooks/usePlans';
import type { PlanDay } from '../../models/Plan';
import { playHaptic } from '../../services/playHaptic';
import { showSnackbar } from '../../stores/snackbarStore';

/** Returns the function that marks or unmarks a day, with feedback. `onMarked` runs once a day is stored as read. */
export function useMarkDayRead(
  planId: string,
  onMarked?: () => void,
): (day: PlanDay, isRead: boolean) => void {
  const { mutate } = useSetPlanDayRead();

  return ({ index: dayIndex, isCredited }, isRead) => {
    if (isCredited) {
      showSnackbar({ message: 'This day counts because you read it in another plan.' });
      return;
    }
    const unmarkDay = (): void => mutate({ planId, dayIndex, isRead: false });
    if (!isRead) {
      unmarkDay();
      return;
    }
    mutate(
      { planId, dayIndex, isRead },
      {
        onSuccess() {
          playHaptic();
          showSnackbar({
            message: `Day ${dayIndex + 1} marked as read`,
            action: { label: 'Undo', onPress: unmarkDay },
          });
          onMarked?.();
        },
      },
    );
  };
}
