// An asset's price at any time is a function of its model and its price points. A point is
// { atMs, price, isFrozen, splitCount }: from it the price follows the model, or stands still if it
// is frozen. The first point is the sandbox's start. Recorded history, or else the model, leads
// up to it.
import { scalePriceForSplit } from '../../../domain/decimal.js';
import { MINUTE_MS, SECOND_MS, toIsoTime } from '../../../domain/time.js';
import {
  findLatestTradedDay,
  formatEpochDay,
  getEpochDay,
  getLatestTradingTimeMs,
  getMarketTime,
  isTradedOn,
  parseEpochDay,
} from './marketTime.js';
import { createSeed, getUniform } from './noise.js';
import { createPriceModel } from './priceModel.js';

const INTRADAY_STEP_MS = 5 * MINUTE_MS;
const MAX_DECIMAL_COUNT = 12;

/** Rounds to the tick, but keeps four significant digits of a price under $1. */
export function formatModelPrice(price, tickSize) {
  const significantDecimalCount = price < 1 ? 3 - Math.floor(Math.log10(price)) : 0;
  const decimalCount = Math.max(tickSize.length - '0.'.length, significantDecimalCount);
  return Math.max(price, 10 ** -MAX_DECIMAL_COUNT).toFixed(
    Math.min(decimalCount, MAX_DECIMAL_COUNT),
  );
}

export function createPriceSeries(asset, { storedPoints, splitRatios, recordedHistory }) {
  const model = createPriceModel(asset);
  const seed = createSeed(asset.symbol);
  const points = [];

  function addPoint(point) {
    const logLevel = model.getLogLevel(getMarketTime(asset, point.atMs));
    points.push({ ...point, logLevel, day: getEpochDay(point.atMs) });
  }
  storedPoints.forEach(addPoint);
  const historyPoint = { ...points[0], atMs: -Infinity, isFrozen: false };
  const typicalVolume = (2e8 + 4e9 * getUniform(seed, -1)) / Number(historyPoint.price);

  const findPointByTime = (timeMs) => points.findLast(({ atMs }) => atMs <= timeMs) ?? historyPoint;
  const findPointByDay = (day) => points.findLast((point) => point.day <= day) ?? historyPoint;

  function convertToCurrentUnit(price, { splitCount }) {
    return price && splitRatios.slice(splitCount).reduce(scalePriceForSplit, price);
  }

  function getPrice(point, marketTime) {
    return convertToCurrentUnit(getPriceInPointUnit(point, marketTime), point);
  }

  function getPriceInPointUnit(point, marketTime) {
    if (recordedHistory && point === historyPoint)
      return recordedHistory.getClose(formatEpochDay(marketTime.day));
    const logChange = point.isFrozen ? 0 : model.getLogLevel(marketTime) - point.logLevel;
    if (logChange === 0) return point.price;
    return formatModelPrice(Number(point.price) * Math.exp(logChange), asset.tickSize);
  }

  const getPriceAt = (timeMs) => getPrice(findPointByTime(timeMs), getMarketTime(asset, timeMs));
  const getClose = (day) =>
    getPrice(findPointByDay(day), { day: findLatestTradedDay(asset, day), fraction: 1 });

  function buildBar(day, publishedPrices) {
    const close = getClose(day);
    const open = isTradedOn(asset, day)
      ? getPrice(findPointByDay(day - 1), { day, fraction: 0 })
      : close;
    const prices = [open, close, ...publishedPrices];
    if (!findPointByDay(day).isFrozen) {
      const getWick = (index) =>
        1 + 0.8 * model.dailyVolatility * getUniform(seed, 3 * day + index);
      prices.push(
        formatModelPrice(Math.max(open, close) * getWick(0), asset.tickSize),
        formatModelPrice(Math.min(open, close) / getWick(1), asset.tickSize),
      );
    }
    const values = prices.map(Number);
    const moveSize = Math.min(4, Math.abs(Math.log(close / open)) / model.dailyVolatility);
    return {
      date: formatEpochDay(day),
      open,
      high: prices[values.indexOf(Math.max(...values))],
      low: prices[values.indexOf(Math.min(...values))],
      close,
      volume: Math.round(
        typicalVolume * (0.5 + 0.5 * getUniform(seed, 3 * day + 2) + 0.3 * moveSize),
      ),
    };
  }

  function listRecordedBars(fromDate) {
    return recordedHistory.listBars(fromDate).map((bar) => ({
      ...bar,
      open: convertToCurrentUnit(bar.open, historyPoint),
      high: convertToCurrentUnit(bar.high, historyPoint),
      low: convertToCurrentUnit(bar.low, historyPoint),
      close: convertToCurrentUnit(bar.close, historyPoint),
    }));
  }

  const firstSimulatedDay = recordedHistory ? historyPoint.day : parseEpochDay(asset.listedOn);

  return {
    simulatedFrom: formatEpochDay(firstSimulatedDay),
    addPoint,
    getPriceAt,

    getQuote(nowMs) {
      const point = findPointByTime(nowMs);
      const tickMs = getLatestTradingTimeMs(asset, nowMs - (nowMs % SECOND_MS));
      const asOfMs = point.isFrozen ? point.atMs : Math.max(point.atMs, tickMs);
      return {
        price: getPriceAt(asOfMs),
        previousClose: getClose(getEpochDay(asOfMs) - 1),
        asOf: toIsoTime(asOfMs),
      };
    },

    /** A day finishes at midnight. One with a published price has a bar even if nothing traded. */
    listDailyBars(fromDate, nowMs) {
      const publishedPoints = points.slice(1);
      const today = getEpochDay(nowMs);
      const bars = recordedHistory ? listRecordedBars(fromDate) : [];
      for (let day = Math.max(parseEpochDay(fromDate), firstSimulatedDay); day < today; day += 1) {
        const prices = publishedPoints
          .filter((point) => point.day === day)
          .map((point) => convertToCurrentUnit(point.price, point));
        if (isTradedOn(asset, day) || prices.length > 0) bars.push(buildBar(day, prices));
      }
      return bars;
    },

    listIntradayPrices(fromMs, nowMs) {
      const prices = [];
      const firstMs = Math.ceil(fromMs / INTRADAY_STEP_MS) * INTRADAY_STEP_MS;
      for (let timeMs = firstMs; timeMs <= nowMs; timeMs += INTRADAY_STEP_MS) {
        if (getLatestTradingTimeMs(asset, timeMs) !== timeMs) continue;
        prices.push({ at: toIsoTime(timeMs), price: getPriceAt(timeMs) });
      }
      return prices;
    },
  };
}
