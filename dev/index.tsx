import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { deviceServices } from '@/utils/device/deviceServices';
import type { Services } from '@/utils/ports';

import { createAnalyticsQueue } from './standIns/analyticsQueue';
import { fixedLocation } from './standIns/fixedLocation';

const analytics = createAnalyticsQueue(deviceServices);
void analytics.flushEvents();

const devServices: Services = { ...deviceServices, location: fixedLocation, analytics };

registerRootComponent(() => <Root services={devServices} />);
