import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { webCrypto } from '../../../test/fakes/webCrypto';
import { MAX_BACKUP_BYTE_COUNT } from '../../domain/backup/backupFile';
import { decryptBackup, encryptBackup } from './backupCipher';

const PASSWORD = 'caf\u00e9 au lait';
const PLAINTEXT = new TextEncoder().encode('{"text":"χάρις"}');

test('writes a file that decrypts by the documented format alone', async () => {
  const file = Buffer.from(await encryptBackup(webCrypto, PLAINTEXT, PASSWORD));
  const key = pbkdf2Sync(PASSWORD, file.subarray(13, 29), 600_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, file.subarray(29, 41));
  decipher.setAAD(file.subarray(0, 45)).setAuthTag(file.subarray(-16));
  expect(`${decipher.update(file.subarray(45, -16))}${decipher.final()}`).toBe('{"text":"χάρις"}');
});

test('accepts any password with the same NFKC form', async () => {
  const file = await encryptBackup(webCrypto, PLAINTEXT, PASSWORD);
  expect([...(await decryptBackup(webCrypto.subtle, file, 'ｃafe\u0301 au lait'))]).toEqual([...PLAINTEXT]);
});

test('uses a new salt and nonce for each file', async () => {
  const first = await encryptBackup(webCrypto, PLAINTEXT, PASSWORD);
  const second = await encryptBackup(webCrypto, PLAINTEXT, PASSWORD);
  expect(first.slice(13, 29)).not.toEqual(second.slice(13, 29));
  expect(first.slice(29, 41)).not.toEqual(second.slice(29, 41));
});

test.each([
  ['iteration count', 12],
  ['nonce', 30],
  ['ciphertext', 46],
])('rejects a file whose %s was modified', async (_title, byteIndex) => {
  const file = await encryptBackup(webCrypto, PLAINTEXT, PASSWORD);
  const modifiedFile = file.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
  await expect(decryptBackup(webCrypto.subtle, modifiedFile, PASSWORD)).rejects.toMatchObject({
    reason: 'wrongPassword',
  });
});

test('refuses to write a file one byte past the restore limit', async () => {
  const plaintext = new Uint8Array(MAX_BACKUP_BYTE_COUNT - 45 - 16 + 1);
  await expect(encryptBackup(webCrypto, plaintext, PASSWORD)).rejects.toMatchObject({
    reason: 'journalTooLarge',
  });
});
