import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { preloadLanguage } from '@/components/navigation/LanguageGate';
import { deviceServices } from '@/utils/device/deviceServices';
import { enableOfflineUse } from '@/utils/device/offlineSupport';

import { Root } from './Root';

registerRootComponent(() => <Root services={deviceServices} />);
preloadLanguage(deviceServices.languages.listTags());
void enableOfflineUse();
