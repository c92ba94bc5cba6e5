// expo-sharing's native module, after SharingModule.kt. It resolves when the sheet closes, shared or cancelled.

/** `request` is null while the sheet is closed. */
export const shareSheet = { request: null };

export function closeShareSheet() {
  shareSheet.request?.resolve(null);
  shareSheet.request = null;
}

export default {
  async shareAsync(uri, options) {
    if (shareSheet.request) {
      throw Object.assign(new Error('A share request is pending'), { code: 'ERR_SHARING_IN_PROGRESS' });
    }
    return new Promise((resolve) => (shareSheet.request = { uri, ...options, resolve }));
  },
};
