import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/utils/ports';

import { getFileType } from './fileTypes';

/** Android rejects a second request while its share sheet is opening, as after a double tap. */
function ignoreShareInProgress(error: { code?: string }): void {
  if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
}

export const files: FileService = {
  async exportTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, getFileType(fileName)).catch(ignoreShareInProgress);
  },
  async pickTextFile() {
    // No type filter: mail and chat apps often store a JSON attachment under a generic MIME type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
