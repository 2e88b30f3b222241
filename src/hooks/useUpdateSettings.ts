import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Settings } from '../models/Settings';
import { updateSettings } from '../stores/settingsStore';

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useMutation({ mutationFn: updateSettings });
}
