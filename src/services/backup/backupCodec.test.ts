import { decodeText } from './backupCodec';

test('decodes a character that spans two chunks', async () => {
  const text = `${'a'.repeat(1024 * 1024 - 2)}🙏 amen`;
  expect((await decodeText(new TextEncoder().encode(text))).slice(-8)).toBe('a🙏 amen');
});
