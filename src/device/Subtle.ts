type Bytes = Uint8Array<ArrayBuffer>;

interface AesGcmParams {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

/** The part of WebCrypto's `SubtleCrypto` that backups use. Each implementation has its own key type. */
export interface Subtle<Key = object> {
  importKey(
    format: 'raw',
    keyData: Bytes,
    algorithm: { name: 'PBKDF2' } | { name: 'AES-GCM' },
    extractable: false,
    usages: ('deriveBits' | 'encrypt' | 'decrypt')[],
  ): Promise<Key>;
  deriveBits(
    algorithm: { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number },
    key: Key,
    bitCount: number,
  ): Promise<ArrayBuffer>;
  digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
  encrypt(algorithm: AesGcmParams, key: Key, plaintext: Bytes): Promise<ArrayBuffer>;
  decrypt(algorithm: AesGcmParams, key: Key, ciphertext: Bytes): Promise<ArrayBuffer>;
}
