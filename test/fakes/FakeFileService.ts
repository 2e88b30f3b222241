import type {
  FileService,
  OutputFile,
  PickFileResult,
  ReadableFile,
  SaveFileResult,
} from '../../src/device/FileService';

function createReadableFile(name: string, bytes: Uint8Array<ArrayBuffer>): ReadableFile {
  return { name, readBytes: async () => bytes, readText: async () => new TextDecoder().decode(bytes) };
}

export class FakeFileService implements FileService {
  /** What the user picks; null cancels the picker. */
  fileToPick: { name: string; content: string | Uint8Array<ArrayBuffer> } | null = null;
  /** `truncated` stores only the first half of the file, without an error. */
  saveOutcome: 'saved' | 'cancelled' | 'truncated' = 'saved';
  /** Makes picking, saving and sharing reject. */
  error: Error | null = null;
  readonly savedFiles: OutputFile[] = [];
  readonly sharedFiles: OutputFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly sharedPdfs: { fileName: string; html: string }[] = [];
  temporaryFileNames: string[] = [];

  async pickFile({ maxByteCount }: { maxByteCount: number }): Promise<PickFileResult> {
    if (this.error) throw this.error;
    if (!this.fileToPick) return { status: 'cancelled' };
    const { name, content } = this.fileToPick;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (bytes.length > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', file: createReadableFile(name, bytes) };
  }

  async saveFile(file: OutputFile): Promise<SaveFileResult> {
    if (this.error) throw this.error;
    if (this.saveOutcome === 'cancelled') return { status: 'cancelled' };
    const bytes = this.saveOutcome === 'truncated' ? file.bytes.slice(0, file.bytes.length / 2) : file.bytes;
    this.savedFiles.push({ ...file, bytes });
    return { status: 'saved', file: createReadableFile(file.name, bytes) };
  }

  async shareFile(file: OutputFile): Promise<void> {
    if (this.error) throw this.error;
    this.sharedFiles.push(file);
    this.temporaryFileNames.push(file.name);
  }

  async shareText(text: string): Promise<void> {
    if (this.error) throw this.error;
    this.sharedTexts.push(text);
  }

  async sharePdf(document: { fileName: string; html: string }): Promise<void> {
    if (this.error) throw this.error;
    this.sharedPdfs.push(document);
    this.temporaryFileNames.push(document.fileName);
  }

  async clearTemporaryFiles(): Promise<void> {
    this.temporaryFileNames = [];
  }
}
