import type { Services } from '@/utils/ports';

import { copyText } from './clipboard';

export const shareText: Services['shareText'] = async (text) => {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
};
