import type { ImportRepository } from '../database/import/createImportRepository';
import type { FileService } from '../device/FileService';
import { listIgnoredKeys } from '../domain/import/listIgnoredKeys';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTE_COUNT } from '../domain/import/outlineFormat';
import { parseOutlineFile } from '../domain/import/parseOutlineFile';
import type { PickedOutlineFile } from '../models/Outline';

/** Reads and checks a file without writing anything. Resolves to null when the picker is cancelled. */
export async function pickOutlineFile(
  fileService: FileService,
  repository: ImportRepository,
): Promise<PickedOutlineFile | null> {
  const pick = await fileService.pickFile({ maxByteCount: MAX_FILE_BYTE_COUNT });
  if (pick.status === 'cancelled') return null;
  if (pick.status === 'tooLarge') {
    return { ok: false, fileName: 'The file', errors: [{ lineNumber: 1, message: FILE_TOO_LARGE_MESSAGE }] };
  }
  const fileName = pick.file.name;
  const text = await pick.file.readText();
  const result = parseOutlineFile(text);
  if (!result.ok) return { ...result, fileName };
  return {
    ok: true,
    fileName,
    candidates: await repository.previewOutlines(result.outlines),
    ignoredKeys: listIgnoredKeys(text),
  };
}
