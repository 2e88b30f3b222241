import { runInThisContext } from 'node:vm';

/** Both sides of UTC, a half-hour daylight saving shift, and a zone whose transition skips midnight. */
export const TEST_TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Runs the tests of the enclosing `describe` block in `timeZone`. */
export function switchTimeZone(timeZone: string): void {
  // Jest gives each test file a copy of process.env; Node resets its time zone only when the original changes.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;
  beforeAll(() => {
    environment.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
