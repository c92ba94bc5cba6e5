import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';

import type { Services } from '@/utils/ports';

import { copyText } from './clipboard';
import { files } from './files';
import { keepScreenAwake } from './keepAwake';
import { subscribeToBackground, subscribeToExternalWrites } from './lifecycle';
import { openUrl } from './links';
import { location } from './location';
import { shareText } from './share';
import { speech } from './speech';

export const deviceServices: Services = {
  storage: AsyncStorage,
  location,
  speech,
  files,
  // There is no analytics endpoint, so events are neither stored nor sent.
  analytics: { track() {} },
  createId: () => randomUUID(),
  getNow: () => new Date(),
  // An unknown state counts as online, so that it never blocks a link that would have opened.
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  openUrl,
  copyText,
  shareText,
  keepScreenAwake,
  subscribeToBackground,
  subscribeToExternalWrites,
};
