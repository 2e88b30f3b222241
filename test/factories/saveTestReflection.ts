import type { RepositoryContext } from '../../src/database/RepositoryContext';
import { createStudyRepository } from '../../src/database/study/createStudyRepository';
import { buildStudyOptions } from './buildStudyOptions';

/** Runs a study session to its end, and resolves to its id. */
export async function saveTestReflection(context: RepositoryContext, text: string): Promise<string> {
  const sessions = createStudyRepository(context);
  const { id } = await sessions.startSession(buildStudyOptions());
  await sessions.applyEvent(id, { type: 'finishReading' });
  await sessions.applyEvent(id, { type: 'saveReflection', text });
  await sessions.applyEvent(id, { type: 'finishPrayer' });
  return id;
}
