export const MAX_SCORE = 100;
export const LABEL_THRESHOLD = 30;
export const MIN_BAR_COUNT = 252;
export const METER_LABELS = { buy: 'Buy', hold: 'Hold', sell: 'Sell' };
export const NOT_ENOUGH_HISTORY = 'Not enough history';

export function getMeterLabel(score) {
  if (score >= LABEL_THRESHOLD) return 'buy';
  return score <= -LABEL_THRESHOLD ? 'sell' : 'hold';
}
