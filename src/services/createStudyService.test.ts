import { createTestContext, type TestContext } from '../../test/createTestContext';
import { buildStudyOptions } from '../../test/factories/buildStudyOptions';
import { FakeAppBlocker } from '../../test/fakes/FakeAppBlocker';
import { injectWriteFailure } from '../../test/injectWriteFailure';
import { createStudyRepository, type StudyRepository } from '../database/study/createStudyRepository';
import { createStudyService, type StudyService } from './createStudyService';

const MINUTE_MS = 60_000;
const BLOCKING_OPTIONS = buildStudyOptions({ shouldBlockApps: true });
const FIRST_PAGE = { limit: 10, offset: 0 };

let context: TestContext;
let appBlocker: FakeAppBlocker;
let repository: StudyRepository;
let service: StudyService;

beforeEach(async () => {
  context = await createTestContext();
  appBlocker = new FakeAppBlocker();
  appBlocker.enableBlocking();
  repository = createStudyRepository(context);
  service = createStudyService(repository, appBlocker);
});

async function startReflecting(): Promise<string> {
  const { id } = await repository.startSession(BLOCKING_OPTIONS);
  context.clock.advanceTime(15 * MINUTE_MS);
  await service.reconcileStatus();
  return id;
}

test('blocks apps for at most 12 hours from the start', async () => {
  await service.startSession(BLOCKING_OPTIONS);
  expect(appBlocker.blockedUntil).toEqual(new Date('2027-01-11T21:00:00'));
});

test('blocks nothing for a session that did not ask for it', async () => {
  await service.startSession(buildStudyOptions());
  expect(appBlocker.blockedUntil).toBeNull();
});

test('reads back every option of a stored session', async () => {
  const options = buildStudyOptions({ minutes: null, planDay: { planId: 'starter', dayIndex: 0 } });
  expect((await service.startSession(options)).activeSession).toMatchObject(options);
});

test('rejects a second active session', async () => {
  await service.startSession(BLOCKING_OPTIONS);
  await expect(service.startSession(BLOCKING_OPTIONS)).rejects.toThrow('is active');
});

test('starts a session when the previous one has expired', async () => {
  await service.startSession(BLOCKING_OPTIONS);
  context.clock.advanceTime(720 * MINUTE_MS);
  expect((await service.startSession(BLOCKING_OPTIONS)).activeSession?.state).toBe('running');
});

test('neither finishes nor unblocks before a reflection is saved', async () => {
  const status = await service.applyEvent(await startReflecting(), { type: 'finishPrayer' });
  expect(status).toMatchObject({ activeSession: { state: 'reflecting' }, blockingStatus: 'blocking' });
});

test('unblocks when a reflection is saved', async () => {
  await service.applyEvent(await startReflecting(), { type: 'saveReflection', text: 'a' });
  expect(appBlocker.blockedUntil).toBeNull();
});

test('unblocks when the session is abandoned', async () => {
  await service.applyEvent(await startReflecting(), { type: 'abandon' });
  expect(appBlocker.blockedUntil).toBeNull();
});

test('keeps the state and the blocking when the reflection fails to save', async () => {
  const sessionId = await startReflecting();
  await injectWriteFailure(context.database, 'study_sessions');
  await expect(service.applyEvent(sessionId, { type: 'saveReflection', text: 'a' })).rejects.toThrow('full');
  expect(await service.reconcileStatus()).toMatchObject({
    activeSession: { state: 'reflecting' },
    blockingStatus: 'blocking',
  });
});

test('unblocks on launch when the process terminated between the save and the unblock', async () => {
  await repository.applyEvent(await startReflecting(), { type: 'saveReflection', text: 'a' });
  await service.reconcileStatus();
  expect(appBlocker.blockedUntil).toBeNull();
});

test('blocks again on launch when the system dropped the blocking', async () => {
  await startReflecting();
  appBlocker.blockedUntil = null;
  await service.reconcileStatus();
  expect(appBlocker.blockedUntil).not.toBeNull();
});

test('abandons and unblocks a session that was left for 12 hours', async () => {
  await startReflecting();
  context.clock.advanceTime(720 * MINUTE_MS);
  expect((await service.reconcileStatus()).activeSession).toBeNull();
  expect(appBlocker.blockedUntil).toBeNull();
});

test('lists the draft of an abandoned session among past sessions', async () => {
  const sessionId = await startReflecting();
  await repository.applyEvent(sessionId, { type: 'saveDraft', text: 'Half a thought' });
  await service.applyEvent(sessionId, { type: 'abandon' });
  expect(await repository.listPastSessions(FIRST_PAGE)).toMatchObject([
    { reflectionDraft: 'Half a thought' },
  ]);
});

test('omits an abandoned session without text from past sessions', async () => {
  await service.applyEvent(await startReflecting(), { type: 'abandon' });
  expect(await repository.listPastSessions(FIRST_PAGE)).toEqual([]);
});

test.each([
  ['denied', 'permissionDenied'],
  ['undetermined', 'permissionDenied'],
  ['unavailable', 'unavailable'],
] as const)('runs without blocking when permission is %s', async (permission, blockingStatus) => {
  appBlocker.permission = permission;
  const status = await service.startSession(BLOCKING_OPTIONS);
  expect(status).toMatchObject({ activeSession: { state: 'running' }, blockingStatus });
});

test('runs without blocking when no app is selected', async () => {
  appBlocker.selectedAppIds = [];
  expect((await service.startSession(BLOCKING_OPTIONS)).blockingStatus).toBe('noAppsSelected');
});

describe('a blocker error', () => {
  const error = new Error('Service unreachable');

  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  test('on start leaves the session running, with status startFailed', async () => {
    appBlocker.startBlocking = () => Promise.reject(error);
    const status = await service.startSession(BLOCKING_OPTIONS);
    expect(status).toMatchObject({ activeSession: { state: 'running' }, blockingStatus: 'startFailed' });
  });

  test('on stop leaves the reflection saved, with status stopFailed', async () => {
    const sessionId = await startReflecting();
    appBlocker.stopBlocking = () => Promise.reject(error);
    const status = await service.applyEvent(sessionId, { type: 'saveReflection', text: 'a' });
    expect(status).toMatchObject({ activeSession: { reflection: 'a' }, blockingStatus: 'stopFailed' });
  });

  test.each(['startBlocking', 'stopBlocking'] as const)('from %s is logged', async (methodName) => {
    appBlocker[methodName] = () => Promise.reject(error);
    await service.applyEvent(await startReflecting(), { type: 'abandon' });
    expect(console.warn).toHaveBeenCalledWith(error);
  });
});
