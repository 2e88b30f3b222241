declare module '*/jswasm/sqlite3.mjs' {
  export { default } from '@sqlite.org/sqlite-wasm';
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}

declare const sqlite3InitModuleState: { wasmFilename: string };
