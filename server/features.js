import { registerAccounts } from './accounts/index.js';
import { registerActivity } from './activity/index.js';
import { registerAlerts } from './alerts/index.js';
import { registerAuth } from './auth/index.js';
import { registerBankLinks } from './bankLinks/index.js';
import { registerBacktest } from './backtest/index.js';
import { registerCorporateActions } from './corporateActions/index.js';
import { registerDashboard } from './dashboard/index.js';
import { registerHistory } from './history/index.js';
import { registerHoldings } from './holdings/index.js';
import { registerLessons } from './lessons/index.js';
import { registerKyc } from './kyc/index.js';
import { registerMarket } from './market/index.js';
import { registerMonthEnd } from './monthEnd/index.js';
import { registerOps } from './ops/index.js';
import { registerNotices } from './notices/index.js';
import { registerMeter } from './meter/index.js';
import { registerOrders } from './orders/index.js';
import { registerPartnerLink } from './partner/index.js';
import { registerProtection } from './protection/index.js';
import { registerRetirement } from './retirement/index.js';
import { registerSchedules } from './schedules/index.js';
import { registerStatements } from './statements/index.js';
import { registerReconciliation } from './reconciliation/index.js';
import { registerTransfers } from './transfers/index.js';

/** Each takes (context, routers), and adds its routes, jobs and event handlers. */
export const FEATURES = [
  registerAuth,
  registerOrders,
  registerMarket,
  registerAccounts,
  registerPartnerLink,
  registerHoldings,
  registerDashboard,
  registerAlerts,
  registerNotices,
  registerCorporateActions,
  registerKyc,
  registerBankLinks,
  registerTransfers,
  registerSchedules,
  registerMonthEnd,
  registerReconciliation,
  registerOps,
  registerLessons,
  registerProtection,
  registerRetirement,
  registerStatements,
  registerActivity,
  registerHistory,
  registerMeter,
  registerBacktest,
];
