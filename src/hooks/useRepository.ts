import { useMemo } from 'react';

import type { RepositoryContext } from '../database/RepositoryContext';
import { createRepositoryContext } from '../services/createRepositoryContext';
import { useServices } from './useServices';

/** The result is referentially stable, so effects may depend on it. */
export function useRepository<Repository>(
  createRepository: (context: RepositoryContext) => Repository,
): Repository {
  const services = useServices();
  return useMemo(() => createRepository(createRepositoryContext(services)), [createRepository, services]);
}
