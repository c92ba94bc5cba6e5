import type { Services } from '@/utils/ports';

import { copyText, readClipboardText } from './clipboard';
import { files } from './files';
import { playHaptic } from './haptics';
import { createId } from './ids';
import { keepScreenAwake } from './keepAwake';
import { languages } from './languages';
import { subscribeToBackground, subscribeToExternalWrites } from './lifecycle';
import { openUrl } from './links';
import { location } from './location';
import { isOnline } from './network';
import { shareText } from './share';
import { speech } from './speech';
import { createStorage } from './storage';

export const deviceServices: Services = {
  storage: createStorage(),
  location,
  speech,
  languages,
  files,
  // There is no analytics endpoint, so events are neither stored nor sent.
  analytics: { track() {} },
  createId,
  getNow: () => new Date(),
  isOnline,
  openUrl,
  copyText,
  readClipboardText,
  shareText,
  playHaptic,
  keepScreenAwake,
  subscribeToBackground,
  subscribeToExternalWrites,
};
