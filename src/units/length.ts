/** "850 m", "3.4 km" or "120 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) return `${Math.round(distanceM)} m`;
  return `${(distanceM / 1000).toFixed(distanceM < 100_000 ? 1 : 0)} km`;
}

/** "1.2 m" */
export function formatHeight(heightM: number): string {
  return `${(Math.round(heightM * 10) / 10).toFixed(1)} m`;
}
