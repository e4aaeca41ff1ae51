// Each list starts on the Dashboard of createLargeInvestor().
import { ROUTES } from '../../../src/navigation/routes.js';
import { createVisit, openTab, tapButtons, tapRadio } from './steps.js';

const TRADING_VISITS = [
  createVisit(ROUTES.dashboard, 'Holdings'),
  createVisit(ROUTES.asset, 'Your position', tapButtons(/^SHIB Coin/)),
  createVisit(ROUTES.position, 'Total cost', tapButtons(/See lots/)),
  createVisit(ROUTES.ticket, 'Available to sell', tapButtons('Sell all')),
  createVisit(ROUTES.ticket, 'Discard this order?', tapButtons('Back')),
  createVisit(ROUTES.ticket, 'Trades right away', tapButtons('Keep editing', /^Order type/)),
  createVisit(ROUTES.ticket, 'Held for this order', tapRadio(/^Limit/), tapRadio('Buy')),
  createVisit(ROUTES.orderReview, 'Estimated cost', tapButtons('Review order')),
  createVisit(ROUTES.order, 'Timeline', tapButtons('Confirm buy')),
  createVisit(ROUTES.order, 'Edit this order?', tapButtons('Edit')),
  createVisit(ROUTES.order, 'Cancel this order?', tapButtons('Keep order', 'Cancel order')),
  createVisit(ROUTES.cash, 'Sale of BRK.A', tapButtons('Keep order', /^Cash available now/)),
  createVisit(ROUTES.order, 'Cash received', tapButtons(/^Sale of BRK.A/)),
  createVisit(ROUTES.orders, 'Cash held', tapButtons('Done', 'Orders')),
  createVisit(ROUTES.order, 'Paid for', tapButtons(/Partially filled/)),
  createVisit(ROUTES.orders, 'Trading is halted', tapButtons('Back'), openTab('Past')),
  createVisit(ROUTES.activity, 'All accounts', tapButtons('Back', 'Activity')),
];

const MARKET_VISITS = [
  createVisit(ROUTES.inbox, 'Turn on notifications', tapButtons(/^Inbox/)),
  createVisit(ROUTES.alerts, 'Falls below', tapButtons('Back', 'Alerts')),
  createVisit(ROUTES.alerts, 'Delete this alert?', tapButtons(/^Delete SHIB/)),
  createVisit(ROUTES.newAlert, 'Choose an asset', tapButtons('Keep alert', 'New alert')),
  createVisit(ROUTES.newAlert, 'Alert me when', tapButtons(/^BRK.A/)),
  createVisit(ROUTES.discover, 'Index funds', tapButtons('Back', 'Back'), openTab('Discover')),
  createVisit(ROUTES.asset, 'Coin or ETF?', tapButtons(/Coin · Bitcoin/)),
  createVisit(ROUTES.factors, 'Starting point', tapButtons(/^See all \d+ factors/)),
  createVisit(ROUTES.backtest, 'Worst fall', tapButtons('Back', /^See every trade/)),
  createVisit(ROUTES.backtest, 'first and last years', openTab('Years')),
  createVisit(ROUTES.ticket, 'Available to sell', tapButtons('Back', 'Sell')),
  createVisit(ROUTES.learn, 'finished', tapButtons('Back', 'Back'), openTab('Learn')),
  createVisit(ROUTES.lesson, 'Up next', tapButtons(/^Market and limit orders/)),
];

const TRANSFER_VISITS = [
  createVisit(ROUTES.transfers, 'Recurring deposits', tapButtons('Transfers')),
  createVisit(ROUTES.transfers, 'will be paused', tapButtons(/^Remove /)),
  createVisit(ROUTES.transfers, 'Cancel your', tapButtons('Keep it', /^Cancel .* deposit/)),
  createVisit(ROUTES.editSchedule, 'Save changes', tapButtons('Keep it', /^Edit .* deposit/)),
  createVisit(ROUTES.editSchedule, '28th', tapRadio('Monthly'), tapButtons(/^Day of the month/)),
  createVisit(ROUTES.linkBank, 'Routing', tapButtons('Close', 'Back', 'Discard', 'Link a bank')),
  createVisit(ROUTES.newTransfer, 'Review deposit', tapButtons('Back', 'Add cash')),
  createVisit(ROUTES.newTransfer, 'Available to withdraw', tapButtons('Back', 'Withdraw', 'Max')),
  createVisit(ROUTES.transferReview, 'Transfer fee', tapButtons('Review withdrawal')),
];

const ACCOUNT_VISITS = [
  createVisit(ROUTES.retirement, 'Saved so far', openTab('Retirement')),
  createVisit(ROUTES.goal, 'Projected value', tapButtons('Edit goal')),
  createVisit(ROUTES.goal, 'Delete this goal?', tapButtons('Delete goal')),
  createVisit(ROUTES.newTransfer, 'IRA limit', tapButtons('Keep goal', 'Back', 'Contribute')),
  createVisit(ROUTES.openIra, 'Choose your IRA', tapButtons('Back', /^Open a Traditional/)),
  createVisit(ROUTES.account, 'Verified', tapButtons('Back'), openTab('Account')),
  createVisit(ROUTES.profile, 'Legal name', tapButtons(/^Profile/)),
  createVisit(ROUTES.statements, 'March 2027', tapButtons('Back', 'Statements')),
  createVisit(ROUTES.statement, 'Opening cash', tapButtons(/^March 2027/)),
  createVisit(ROUTES.match, 'Recent months', tapButtons('Back', 'Back', /^Match/)),
  createVisit(ROUTES.fees, 'Fee for a year', tapButtons('Back', 'Fees')),
  createVisit(ROUTES.notificationSettings, 'By email', tapButtons('Back', 'Notifications')),
  createVisit(ROUTES.changePassword, 'Save password', tapButtons('Back', 'Change password')),
  createVisit(ROUTES.protection, 'Insured cash', tapButtons('Back', 'What is protected')),
  createVisit(ROUTES.disclosures, 'See our fees', tapButtons('Back', 'Disclosures')),
  createVisit(ROUTES.account, 'Dark', tapButtons('Back', /^Theme/)),
  createVisit(ROUTES.account, 'Sign out?', tapButtons('Close', 'Sign out')),
];

export const INVESTOR_VISITS_BY_AREA = {
  trading: TRADING_VISITS,
  'market and lesson': MARKET_VISITS,
  transfer: TRANSFER_VISITS,
  'retirement and account': ACCOUNT_VISITS,
};
