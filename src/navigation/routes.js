/** Route names. A comment gives the parameters of a route that takes any. */
export const ROUTES = {
  welcome: 'Welcome',
  signIn: 'SignIn',
  signUp: 'SignUp',
  forgotPassword: 'ForgotPassword', // { email }
  verifyEmail: 'VerifyEmail', // { email, isPasswordReset }
  identity: 'Identity',
  identityStatus: 'IdentityStatus',

  tabs: 'Tabs',
  dashboard: 'Dashboard',
  discover: 'Discover',
  retirement: 'Retirement', // { accountId? }
  learn: 'Learn',
  account: 'Account',

  asset: 'Asset', // { symbol }
  factors: 'Factors', // { symbol }
  backtest: 'Backtest', // { symbol, range }
  position: 'Position', // { accountId, symbol }
  ticket: 'Ticket', // { symbol, side, initialValues? }
  orderReview: 'OrderReview', // { request }
  order: 'Order', // { orderId }
  orders: 'Orders',
  cash: 'Cash',
  activity: 'Activity',

  transfers: 'Transfers',
  newTransfer: 'NewTransfer', // { direction, accountId?, amountCents?, frequency? }
  transferReview: 'TransferReview', // { kind, request }
  editSchedule: 'EditSchedule', // { schedule }
  linkBank: 'LinkBank',

  alerts: 'Alerts',
  newAlert: 'NewAlert', // { symbol? }
  inbox: 'Inbox',
  notificationSettings: 'NotificationSettings',

  openIra: 'OpenIra',
  goal: 'Goal', // { accountId }
  lesson: 'Lesson', // { lessonId }

  protection: 'Protection',
  fees: 'Fees',
  match: 'Match',
  profile: 'Profile',
  statements: 'Statements',
  statement: 'Statement', // { accountId, period }
  disclosures: 'Disclosures',
  changePassword: 'ChangePassword',
};
