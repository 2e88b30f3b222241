import type { AppServices } from '../../src/device/AppServices';

/** The WebCrypto of Node or of the browser. */
export const webCrypto: Pick<AppServices, 'randomSource' | 'subtle'> = {
  randomSource: {
    createId: () => crypto.randomUUID(),
    getRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  },
  subtle: crypto.subtle,
};
