import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { buildStudyOptions } from '../../../test/factories/buildStudyOptions';
import type { StudySession } from '../../models/StudySession';
import {
  applyElapsedTime,
  applyStudyEvent,
  createStudySession,
  requiresBlocking,
  type StudyEvent,
} from './studyStateMachine';
import { formatTimer, getRemainingSeconds } from './studyTimers';

const START_TIME = new Date('2027-01-11T09:00:00');
const getTime = (elapsedMinutes: number): Date => addMinutes(START_TIME, elapsedMinutes);

const running = createStudySession('id', buildStudyOptions({ shouldBlockApps: true }), START_TIME);
const reflecting = applyElapsedTime(running, getTime(15));
const praying = applyStudyEvent(reflecting, { type: 'saveReflection', text: ' Hope ' }, getTime(20));

test('keeps running until the last second of the limit', () => {
  expect(applyElapsedTime(running, new Date(getTime(15).getTime() - 1))).toBe(running);
});

test('moves to reflecting when the limit elapses', () => {
  expect(reflecting.state).toBe('reflecting');
});

test('keeps running without a limit', () => {
  expect(applyElapsedTime({ ...running, minutes: null }, getTime(600)).state).toBe('running');
});

test('moves to reflecting when reading is finished early', () => {
  expect(applyStudyEvent(running, { type: 'finishReading' }, getTime(1)).state).toBe('reflecting');
});

test('stays in reflecting when a draft is saved', () => {
  const session = applyStudyEvent(reflecting, { type: 'saveDraft', text: 'Ho' }, getTime(16));
  expect(session).toMatchObject({ state: 'reflecting', reflection: '', reflectionDraft: 'Ho' });
});

test.each(['', ' \n\t\u00a0'])('ignores the blank reflection %j', (text) => {
  expect(applyStudyEvent(reflecting, { type: 'saveReflection', text }, getTime(16))).toBe(reflecting);
});

test('moves to praying when a reflection is saved', () => {
  expect(praying).toMatchObject({ state: 'praying', reflection: 'Hope' });
});

test('ignores a draft that arrives after the reflection', () => {
  expect(applyStudyEvent(praying, { type: 'saveDraft', text: 'Ho' }, getTime(20))).toBe(praying);
});

test('records the prayed time when the prayer is finished', () => {
  const session = applyStudyEvent(praying, { type: 'finishPrayer' }, getTime(22));
  expect(session).toMatchObject({ state: 'done', prayedSeconds: 120 });
});

test.each([running, reflecting, praying])('can be abandoned in state $state', (session) => {
  expect(applyStudyEvent(session, { type: 'abandon' }, new Date(session.updatedAt)).state).toBe('abandoned');
});

test.each([
  [719, 'praying'],
  [720, 'abandoned'],
])('%i minutes after the last action the state is %s', (idleMinutes, expectedState) => {
  expect(applyElapsedTime(praying, getTime(20 + idleMinutes)).state).toBe(expectedState);
});

test('keeps a reflection that is saved after the expiry', () => {
  const session = applyStudyEvent(reflecting, { type: 'saveReflection', text: 'Late' }, getTime(800));
  expect(session).toMatchObject({ state: 'abandoned', reflection: 'Late' });
});

test('does not extend the limit when the clock is set back', () => {
  expect(getRemainingSeconds(running, getTime(-60))).toBe(900);
});

test('no event sequence finishes or unblocks a session without a reflection, except by abandoning it', () => {
  const eventArbitrary = fc.oneof(
    fc.record({ type: fc.constantFrom('finishReading', 'finishPrayer', 'abandon') }),
    fc.record({ type: fc.constantFrom('saveDraft', 'saveReflection'), text: fc.constantFrom('', ' ', 'a') }),
  ) satisfies fc.Arbitrary<StudyEvent>;

  fc.assert(
    fc.property(fc.array(fc.tuple(eventArbitrary, fc.nat(800))), (steps) => {
      let session: StudySession = running;
      for (const [event, elapsedMinutes] of steps) {
        session = applyStudyEvent(session, event, getTime(elapsedMinutes));
        expect(requiresBlocking(session)).toBe(session.state !== 'abandoned' && session.reflection === '');
      }
    }),
  );
});

test.each([
  [0, '0:00'],
  [114, '1:54'],
  [3729, '1:02:09'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatTimer(totalSeconds)).toBe(expectedText);
});
