import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { deviceServices } from '@/utils/device/deviceServices';
import { enableOfflineUse } from '@/utils/device/offlineSupport';

import { Root } from './Root';

registerRootComponent(() => <Root services={deviceServices} />);
void enableOfflineUse();
