import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { PickFileResult } from '../FileService';
import { SystemPromptTracker } from '../SystemPromptTracker';
import { createExpoFileService } from './createExpoFileService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: async () => undefined }));

const fileService = createExpoFileService(new SystemPromptTracker());
const FILE = { name: 'Sheaf.sheaf', mimeType: 'application/octet-stream', bytes: new Uint8Array([1, 2, 3]) };

beforeEach(() => fileService.clearTemporaryFiles());

function pickOutlineFile(maxByteCount: number): Promise<PickFileResult> {
  const file = new File(Paths.document, 'outline.json');
  file.write('{"a":1}');
  const asset = { name: file.name, uri: file.uri, size: file.size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return fileService.pickFile({ maxByteCount });
}

test('reads a file of exactly maxByteCount', async () => {
  const result = await pickOutlineFile(7);
  expect(result.status === 'picked' && (await result.file.readText())).toBe('{"a":1}');
});

test('reports a file past maxByteCount', async () => {
  expect(await pickOutlineFile(6)).toEqual({ status: 'tooLarge' });
});

test('reads a saved file back from the picked directory', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  const result = await fileService.saveFile(FILE);
  expect(result.status === 'saved' && [...(await result.file.readBytes())]).toEqual([1, 2, 3]);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'reports %s as a cancellation',
  async (code) => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));
    expect(await fileService.saveFile(FILE)).toEqual({ status: 'cancelled' });
  },
);

test('rethrows any other error of the directory picker', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No view controller'));
  await expect(fileService.saveFile(FILE)).rejects.toThrow('No view controller');
});

test('deletes the copy of a shared file', async () => {
  await fileService.shareFile(FILE);
  expect(Paths.cache.list()).toHaveLength(1);
  await fileService.clearTemporaryFiles();
  expect(Paths.cache.list()).toEqual([]);
});
