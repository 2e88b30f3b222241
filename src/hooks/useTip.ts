import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { TipResult } from '../device/TipService';
import { updateSettings } from '../stores/settingsStore';
import { useServices } from './useServices';

export function useTip(): UseMutationResult<TipResult, Error, void> {
  const { tipService } = useServices();
  return useMutation({
    mutationFn: async () => {
      const result = await tipService.purchase();
      if (result === 'ok') await updateSettings({ tipDone: true });
      return result;
    },
    meta: {
      errorMessage: 'Something went wrong. Your store’s purchase history shows whether the tip went through.',
    },
  });
}
