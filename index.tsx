import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { deviceServices } from '@/utils/device/deviceServices';

import { Root } from './Root';

registerRootComponent(() => <Root services={deviceServices} />);
