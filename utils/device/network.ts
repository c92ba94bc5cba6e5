import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

/**
 * Makes no request. Only the absence of any network counts as offline, so that it never blocks a link that would have
 * opened: Android reports an unknown or unvalidated network as unreachable.
 */
export async function isOnline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null);
  return state?.type !== NetworkStateType.NONE;
}
