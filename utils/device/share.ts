import { Share } from 'react-native';

import type { Services } from '@/utils/ports';

/** Android does not report a dismissed share sheet, so there the result is always `shared`. */
export const shareText: Services['shareText'] = async (text) => {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
};
