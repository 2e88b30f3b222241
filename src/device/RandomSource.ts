export interface RandomSource {
  /** Returns a version 4 UUID. */
  createId(): string;
  getRandomBytes(count: number): Uint8Array<ArrayBuffer>;
}
