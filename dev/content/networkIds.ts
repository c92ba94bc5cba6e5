import { getNetwork } from '@/models/content/network';
import { getPatterns } from '@/models/routing/patterns';

/** Lists the ids of the network that a saved trip can contain. */
export function listNetworkIds() {
  const { stations, lines } = getNetwork();
  return { stations: [...stations.keys()], lines: [...lines.keys()], services: [...getPatterns().keys()] };
}
