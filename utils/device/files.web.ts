import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/utils/ports';

import { getFileType } from './fileTypes';

/** Safari reads the object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const files: FileService = {
  async exportTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: getFileType(fileName).mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
  async pickTextFile() {
    const file = (await getDocumentAsync()).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
