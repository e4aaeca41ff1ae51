import { ActivityScreen } from '../screens/activity/ActivityScreen.js';
import { AlertsScreen } from '../screens/alerts/AlertsScreen.js';
import { NewAlertScreen } from '../screens/alerts/NewAlertScreen.js';
import { AssetScreen } from '../screens/asset/AssetScreen.js';
import { PositionScreen } from '../screens/asset/PositionScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { CashScreen } from '../screens/cash/CashScreen.js';
import { InboxScreen } from '../screens/inbox/InboxScreen.js';
import { NotificationSettingsScreen } from '../screens/inbox/NotificationSettingsScreen.js';
import { OrderScreen } from '../screens/orders/OrderScreen.js';
import { OrdersScreen } from '../screens/orders/OrdersScreen.js';
import { ProtectionScreen } from '../screens/protection/ProtectionScreen.js';
import { OrderReviewScreen } from '../screens/ticket/OrderReviewScreen.js';
import { TicketScreen } from '../screens/ticket/TicketScreen.js';
import { ROUTES } from './routes.js';
import { TabNavigator } from './TabNavigator.js';

// The first screen of each group is where that group starts.

export const SIGNED_OUT_SCREENS = {
  [ROUTES.signIn]: SignInScreen,
};

export const INVESTOR_SCREENS = {
  [ROUTES.tabs]: TabNavigator,
  [ROUTES.activity]: ActivityScreen,
  [ROUTES.alerts]: AlertsScreen,
  [ROUTES.asset]: AssetScreen,
  [ROUTES.cash]: CashScreen,
  [ROUTES.inbox]: InboxScreen,
  [ROUTES.newAlert]: NewAlertScreen,
  [ROUTES.notificationSettings]: NotificationSettingsScreen,
  [ROUTES.order]: OrderScreen,
  [ROUTES.orderReview]: OrderReviewScreen,
  [ROUTES.orders]: OrdersScreen,
  [ROUTES.position]: PositionScreen,
  [ROUTES.protection]: ProtectionScreen,
  [ROUTES.ticket]: TicketScreen,
};
