import { z } from 'zod';
import { searchAssets } from '../../domain/assetSearch.js';
import { ASSET_CLASSES } from '../../domain/assets.js';
import { getCurrentOrNextSession, isStockMarketOpen } from '../../domain/calendar.js';
import { toIsoTime } from '../../domain/time.js';
import { MAX_PAGE_SIZE, createOffsetPage, offsetPageQuerySchema } from '../http/paging.js';
import { parseInput } from '../http/validation.js';
import { addFeedJobs } from '../partner/feedJobs.js';
import { listAssets, requireAsset } from './assets.js';
import { createMarketFeed } from './marketFeed.js';
import { getFirstQuotePageJson, getQuotePage } from './quotePages.js';
import { addWatchlistRoutes } from './watchlistRoutes.js';

const assetQuerySchema = offsetPageQuerySchema.extend({
  q: z.string().max(100).optional(),
  class: z.enum(ASSET_CLASSES).optional(),
});

const quoteQuerySchema = offsetPageQuerySchema.extend({
  symbols: z
    .string()
    .transform((text) => [...new Set(text.toUpperCase().split(/[\s,]+/))])
    .pipe(z.array(z.string()).max(MAX_PAGE_SIZE, `Ask for at most ${MAX_PAGE_SIZE} symbols.`))
    .optional(),
});

export function registerMarket(context, { investor: router }) {
  router.get('/quotes', (request, response) => {
    const query = parseInput(quoteQuerySchema, request.query);
    const isFirstPage = !query.symbols && query.cursor === 0 && query.limit === MAX_PAGE_SIZE;
    if (isFirstPage) response.type('json').send(getFirstQuotePageJson(context));
    else response.json(getQuotePage(context, query));
  });

  router.get('/assets', (request, response) => {
    const query = parseInput(assetQuerySchema, request.query);
    const filters = { searchText: query.q, classFilter: query.class };
    response.json(createOffsetPage(searchAssets(listAssets(context), filters), query));
  });

  router.get('/assets/:symbol', (request, response) => {
    response.json(requireAsset(context, request.params.symbol));
  });

  router.get('/market', (_request, response) => {
    const nowMs = context.clock.now();
    const { opensAtMs, closesAtMs } = getCurrentOrNextSession(nowMs);
    response.json({
      now: toIsoTime(nowMs),
      isOpen: isStockMarketOpen(nowMs),
      opensAt: toIsoTime(opensAtMs),
      closesAt: toIsoTime(closesAtMs),
    });
  });

  addWatchlistRoutes(context, router);
  addFeedJobs(context, 'quotes', createMarketFeed(context));
}
