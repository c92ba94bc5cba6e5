import { Platform } from 'react-native';

/** Each declares a test in one platform's Jest project, and nothing in the other's. */
export const testOnIos = Platform.OS === 'ios' ? test : () => {};
export const testOnAndroid = Platform.OS === 'android' ? test : () => {};
