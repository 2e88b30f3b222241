import { validateBackupPassword } from './validateBackupPassword';

test.each([
  ['7 characters', '1234567', '1234567', 'tooShort'],
  ['8 characters', '12345678', '12345678', 'ok'],
  ['4 characters of 2 code units each', '🙏🙏🙏🙏', '🙏🙏🙏🙏', 'tooShort'],
  ['a different letter case', 'password', 'Password', 'mismatch'],
  ['composed and decomposed accents', 'caf\u00e9 au lait', 'cafe\u0301 au lait', 'ok'],
])('validates %s', (_title, password, repetition, expectedResult) => {
  expect(validateBackupPassword(password, repetition)).toBe(expectedResult);
});
