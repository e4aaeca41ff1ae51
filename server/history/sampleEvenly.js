/** At most `maxCount` evenly spaced items, always including the first and the last. */
export function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)]);
}
