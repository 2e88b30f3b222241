import type { Subtle } from '../Subtle';

// Importing the library installs Nitro and evaluates its Node polyfills, which only backups need.
async function loadSubtle(): Promise<Subtle> {
  return (await import('react-native-quick-crypto')).subtle;
}

export const quickCryptoSubtle: Subtle = {
  importKey: async (...args) => (await loadSubtle()).importKey(...args),
  deriveBits: async (...args) => (await loadSubtle()).deriveBits(...args),
  digest: async (...args) => (await loadSubtle()).digest(...args),
  encrypt: async (...args) => (await loadSubtle()).encrypt(...args),
  decrypt: async (...args) => (await loadSubtle()).decrypt(...args),
};
