import { formatAssetLabel } from './assets.js';
import { NOT_ADVICE } from './disclosures.js';
import { formatCents } from './formatNumber.js';
import { sumValueCents } from './portfolio.js';
import { DAY_MS } from './time.js';

const MAX_INSIGHT_COUNT = 3;
const MIN_CONCENTRATION_PCT = 30;
const MIN_OLD_ORDER_DAY_COUNT = 7;
const DIVERSIFIED_SECTORS = ['Broad Market', 'International', 'Bonds'];
const SHORT_SECTOR_NAMES = { 'Information Technology': 'Tech' };

function findLargest(items) {
  return [...items].sort((first, second) => second.valueCents - first.valueCents)[0];
}

function findSellRating(positions) {
  const position = findLargest(positions.filter(({ meterLabel }) => meterLabel === 'sell'));
  if (!position) return null;
  const { asset } = position;
  return { kind: 'sell_rating', subject: formatAssetLabel(asset), symbol: asset.symbol };
}

function findOldOrder(order, nowMs) {
  if (!order) return null;
  const dayCount = Math.floor((nowMs - Date.parse(order.createdAt)) / DAY_MS);
  if (dayCount < MIN_OLD_ORDER_DAY_COUNT) return null;
  return { kind: 'old_order', amountCents: order.reservedCents, dayCount, orderId: order.id };
}

function findLargestSector(positions) {
  const sectors = [...new Set(positions.map(({ asset }) => asset.sector))]
    .filter((name) => !DIVERSIFIED_SECTORS.includes(name))
    .map((name) => {
      const members = positions.filter(({ asset }) => asset.sector === name);
      return {
        name,
        assets: members.map(({ asset }) => asset),
        valueCents: sumValueCents(members),
      };
    });
  return findLargest(sectors.filter(({ valueCents }) => valueCents > 0));
}

function findConcentration(positions) {
  const sector = findLargestSector(positions);
  if (!sector) return null;
  const sharePct = Math.round((100 * sector.valueCents) / sumValueCents(positions));
  if (sharePct < MIN_CONCENTRATION_PCT) return null;

  const insight = { kind: 'concentration', sharePct };
  const [asset] = sector.assets;
  return sector.assets.every(({ symbol }) => symbol === asset.symbol)
    ? { ...insight, subject: formatAssetLabel(asset), symbol: asset.symbol }
    : { ...insight, subject: SHORT_SECTOR_NAMES[sector.name] ?? sector.name };
}

/** The most useful insights first. Each of `positions` is { asset, valueCents, meterLabel }. */
export function listInsights({ positions, oldestOpenBuy, interestCents, nowMs }) {
  return [
    findConcentration(positions),
    findSellRating(positions),
    findOldOrder(oldestOpenBuy, nowMs),
    interestCents > 0 && { kind: 'interest', amountCents: interestCents },
  ]
    .filter(Boolean)
    .slice(0, MAX_INSIGHT_COUNT);
}

const INSIGHT_TEMPLATES = {
  concentration: ({ subject, sharePct }) => `${subject} is ${sharePct}% of your holdings`,
  sell_rating: ({ subject }) => `You hold ${subject}, which the meter rates Sell. ${NOT_ADVICE}`,
  old_order: ({ amountCents, dayCount }, formatAmount) =>
    `An order from ${dayCount} days ago holds ${formatAmount(amountCents)}`,
  interest: ({ amountCents }, formatAmount) =>
    `Cash earned ${formatAmount(amountCents)} this month`,
};

export function describeInsight(insight, formatAmount = formatCents) {
  return INSIGHT_TEMPLATES[insight.kind](insight, formatAmount);
}
