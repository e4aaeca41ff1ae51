import { chartQuerySchema } from '../history/priceChart.js';
import { parseInput } from '../http/validation.js';
import { listPortfolioPoints } from './portfolioChart.js';
import { getDashboardSummary } from './summary.js';

export function registerDashboard(context, { investor: router }) {
  router.get('/dashboard', ({ session }, response) => {
    response.json(getDashboardSummary(context, session.userId));
  });

  router.get('/dashboard/chart', async ({ session, query }, response) => {
    const { range } = parseInput(chartQuerySchema, query);
    response.json({ points: await listPortfolioPoints(context, session.userId, range) });
  });
}
