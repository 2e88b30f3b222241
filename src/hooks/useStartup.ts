import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { startApp } from '../services/startApp';
import { useServices } from './useServices';

export function useStartup(): UseQueryResult<true> {
  const services = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await startApp(services);
      return true as const;
    },
    staleTime: 'static',
  });
}
