import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { showSnackbar } from '../../../stores/snackbarStore';

/** While mounted it keeps the screen open, so that the outcome is seen. */
export function ProgressStatus({ label, fraction }: { label: string; fraction: number }): ReactElement {
  usePreventRemove(true, () => showSnackbar({ message: 'One moment, Sheaf is still working.' }));
  return (
    <Stack gap="sm">
      <AppText role="status" variant="captionMedium" color="textSecondary" isCentered>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Stack>
  );
}
