/** An estimate rests on a template's latest approved rounds, and is not shown until there are enough. */
export const ESTIMATE_SAMPLES = { min: 10, max: 50 } as const;

/** The time within which 4 in 5 of these rounds finished: their 80th percentile, by nearest rank. */
export function estimateDuration(latestDurationsMs: readonly number[]): number | null {
  if (latestDurationsMs.length < ESTIMATE_SAMPLES.min) return null;
  const sorted = [...latestDurationsMs].sort((a, b) => a - b);
  return sorted[Math.ceil((sorted.length * 4) / 5) - 1] ?? null;
}
