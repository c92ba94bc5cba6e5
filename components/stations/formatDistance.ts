/** Formats a distance no more precisely than a phone's position warrants: "350 m", "2.4 km", "9,560 km". */
export function formatDistance(distanceKm: number): string {
  const meters = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (meters < 1000) return `${meters} m`;
  return `${distanceKm.toLocaleString('en-US', { maximumFractionDigits: distanceKm < 10 ? 1 : 0 })} km`;
}
