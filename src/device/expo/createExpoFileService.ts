import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileService, ReadableFile } from '../FileService';
import type { SystemPromptTracker } from '../SystemPromptTracker';
import { runUntilAppRefocuses } from './runUntilAppRefocuses';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';
const PRINT_DIRECTORY_NAME = 'Print';
// The codes that expo-file-system derives from its iOS and Android exception classes.
const PICKER_CANCEL_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
// 18 mm in points. Only iOS reads these; Android takes the document's @page rule.
const PDF_MARGINS = { top: 51, right: 51, bottom: 51, left: 51 };

function toReadableFile(name: string, file: File): ReadableFile {
  return { name, readBytes: () => file.bytes(), readText: () => file.text() };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCEL_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}

function getTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export function createExpoFileService(promptTracker: SystemPromptTracker): FileService {
  return {
    async pickFile({ maxByteCount }) {
      // Providers disagree on the types of .json and .sheaf files, so a type filter would hide valid ones.
      const { assets } = await promptTracker.trackPrompt(() =>
        getDocumentAsync({ type: '*/*', copyToCacheDirectory: false }),
      );
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const file = new File(asset.uri);
      // iOS hands over a copy, which would otherwise outlive an erase.
      if (Platform.OS === 'ios') await file.move(getTemporaryFile(asset.name), { overwrite: true });
      if ((asset.size ?? file.size) > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', file: toReadableFile(asset.name, file) };
    },

    async saveFile({ name, mimeType, bytes }) {
      const directory = await promptTracker.trackPrompt(pickDirectory);
      if (!directory) return { status: 'cancelled' };
      const file = directory.createFile(name, mimeType);
      try {
        file.write(bytes);
      } catch (error) {
        file.delete();
        throw error;
      }
      return { status: 'saved', file: toReadableFile(name, file) };
    },

    async shareFile({ name, mimeType, bytes }) {
      const file = getTemporaryFile(name);
      file.write(bytes);
      await promptTracker.trackPrompt(() => shareAsync(file.uri, { mimeType }));
    },

    async shareText(text) {
      const openShareSheet = (): Promise<unknown> => Share.share({ message: text });
      await promptTracker.trackPrompt(() =>
        Platform.OS === 'android' ? runUntilAppRefocuses(openShareSheet) : openShareSheet(),
      );
    },

    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
      const file = getTemporaryFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      await promptTracker.trackPrompt(() =>
        shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
      );
    },

    async clearTemporaryFiles() {
      for (const name of [TEMPORARY_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
