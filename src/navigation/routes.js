/** Route names. A comment gives the parameters of a route that takes any. */
export const ROUTES = {
  welcome: 'Welcome',
  signIn: 'SignIn',

  tabs: 'Tabs',
  dashboard: 'Dashboard',
  discover: 'Discover',
  retirement: 'Retirement',
  learn: 'Learn',
  account: 'Account',

  asset: 'Asset', // { symbol }
  position: 'Position', // { accountId, symbol }
  ticket: 'Ticket', // { symbol, side, initialValues? }
  orderReview: 'OrderReview', // { request }
  order: 'Order', // { orderId }
  orders: 'Orders',
  cash: 'Cash',
  activity: 'Activity',

  transfers: 'Transfers',
  newTransfer: 'NewTransfer', // { direction, accountId?, amountCents?, frequency? }

  alerts: 'Alerts',
  newAlert: 'NewAlert', // { symbol? }
  inbox: 'Inbox',
  notificationSettings: 'NotificationSettings',

  protection: 'Protection',
  fees: 'Fees',
  match: 'Match',
  changePassword: 'ChangePassword',
};

/** Closes the stacked screens and shows a tab. */
export function openTab(navigation, tabRoute) {
  navigation.popTo(ROUTES.tabs, { screen: tabRoute });
}
