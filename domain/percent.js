/** A ratio as a percentage with two decimal places, for display. */
export function roundToPercent(ratio) {
  return Math.round(ratio * 10_000) / 100;
}
