export interface ReadableFile {
  name: string;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface OutputFile {
  /** Includes the extension, and no path separator. */
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type PickFileResult =
  { status: 'picked'; file: ReadableFile } | { status: 'cancelled' } | { status: 'tooLarge' };

export type SaveFileResult = { status: 'saved'; file: ReadableFile } | { status: 'cancelled' };

export interface FileService {
  /** Offers files of any type, and compares the size with `maxByteCount` before any read. */
  pickFile(options: { maxByteCount: number }): Promise<PickFileResult>;
  /** Writes a new file, never over an existing one, in a directory that the user picks. */
  saveFile(file: OutputFile): Promise<SaveFileResult>;
  /** The share methods resolve when the share sheet closes, which does not report a cancel. */
  shareFile(file: OutputFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** `fileName` includes `.pdf`, and no path separator. */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** Deletes the copies left by picking and sharing. Call it on launch: a share target may read late. */
  clearTemporaryFiles(): Promise<void>;
}
