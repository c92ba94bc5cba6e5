import { getNetworkStateAsync } from 'expo-network';

/** Makes no request. An unknown state counts as online, so that it never blocks a link that would have opened. */
export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isInternetReachable !== false;
}
