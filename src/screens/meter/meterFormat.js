import { formatPercent } from '../../../domain/formatNumber.js';

export const LABEL_TONES = { buy: 'success', hold: 'neutral', sell: 'error' };

/** Points of the score with their sign: "+46", "−4.5" or "0". */
export function formatPoints(points, decimals = 0) {
  return formatPercent(points, { signed: true, decimals }).replace('%', '');
}

export function formatReturn(returnPct) {
  return formatPercent(returnPct, { signed: true, decimals: 1 });
}
