import type { OutputFile, PickFileResult, SaveFileResult } from '../../src/device/FileService';
import type { SystemPromptTracker } from '../../src/device/SystemPromptTracker';
import { FakeFileService } from '../../test/fakes/FakeFileService';
import { showSystemDialog } from './showSystemDialog';

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function downloadFile(name: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.click();
}

/** Picking opens the browser's file chooser, saving downloads, and sharing opens a dialog. */
export class BrowserFileService extends FakeFileService {
  constructor(
    private readonly promptTracker: SystemPromptTracker,
    outcome?: 'cancelled' | 'truncated' | 'failed',
  ) {
    super();
    if (outcome === 'failed') this.error = new Error('Simulated file error: no space left on device');
    else if (outcome) this.saveOutcome = outcome;
  }

  override async pickFile(options: { maxByteCount: number }): Promise<PickFileResult> {
    const file = await this.promptTracker.trackPrompt(openFileChooser);
    if (file && file.size > options.maxByteCount) return { status: 'tooLarge' };
    this.fileToPick = file ? { name: file.name, content: new Uint8Array(await file.arrayBuffer()) } : null;
    return super.pickFile(options);
  }

  override async saveFile(file: OutputFile): Promise<SaveFileResult> {
    const result = await super.saveFile(file);
    if (result.status === 'saved') downloadFile(file.name, await result.file.readBytes());
    return result;
  }

  override async shareFile(file: OutputFile): Promise<void> {
    await super.shareFile(file);
    await this.showShareSheet(file.name, () => downloadFile(file.name, file.bytes));
  }

  override async shareText(text: string): Promise<void> {
    await super.shareText(text);
    await this.showShareSheet(text, () => downloadFile('Shared text.txt', text));
  }

  /** A browser has no API that returns a PDF, so this offers the HTML that a phone would print. */
  override async sharePdf(pdf: { fileName: string; html: string }): Promise<void> {
    await super.sharePdf(pdf);
    const preview = document.createElement('iframe');
    preview.title = pdf.fileName;
    preview.setAttribute('sandbox', '');
    preview.srcdoc = pdf.html;
    preview.style.cssText = 'width:612px;height:792px;zoom:0.42;border:1px solid #ccc';
    await this.showShareSheet(preview, () => downloadFile(`${pdf.fileName}.html`, pdf.html));
  }

  private async showShareSheet(content: string | HTMLElement, download: () => void): Promise<void> {
    const choice = await this.promptTracker.trackPrompt(() =>
      showSystemDialog({
        title: 'Simulated share sheet',
        content,
        buttons: { download: 'Download', close: 'Close' },
      }),
    );
    if (choice === 'download') download();
  }
}
