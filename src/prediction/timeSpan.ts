export interface TimeSpan {
  startTimeMs: number;
  endTimeMs: number;
}

/** The parts of `span` outside `removedSpans`, which are ascending and disjoint. */
export function subtractSpans(span: TimeSpan, removedSpans: readonly TimeSpan[]): TimeSpan[] {
  const remainders: TimeSpan[] = [];
  let startTimeMs = span.startTimeMs;
  for (const removed of removedSpans) {
    const endTimeMs = Math.min(removed.startTimeMs, span.endTimeMs);
    if (endTimeMs > startTimeMs) remainders.push({ startTimeMs, endTimeMs });
    startTimeMs = Math.max(startTimeMs, removed.endTimeMs);
  }
  if (span.endTimeMs > startTimeMs) remainders.push({ startTimeMs, endTimeMs: span.endTimeMs });
  return remainders;
}
