import { DisclosuresScreen } from '../screens/account/DisclosuresScreen.js';
import { FeesScreen } from '../screens/account/FeesScreen.js';
import { MatchScreen } from '../screens/account/MatchScreen.js';
import { ProfileScreen } from '../screens/account/ProfileScreen.js';
import { StatementScreen } from '../screens/account/StatementScreen.js';
import { StatementsScreen } from '../screens/account/StatementsScreen.js';
import { ActivityScreen } from '../screens/activity/ActivityScreen.js';
import { AlertsScreen } from '../screens/alerts/AlertsScreen.js';
import { NewAlertScreen } from '../screens/alerts/NewAlertScreen.js';
import { AssetScreen } from '../screens/asset/AssetScreen.js';
import { PositionScreen } from '../screens/asset/PositionScreen.js';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen.js';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { SignUpScreen } from '../screens/auth/SignUpScreen.js';
import { VerifyEmailScreen } from '../screens/auth/VerifyEmailScreen.js';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.js';
import { CashScreen } from '../screens/cash/CashScreen.js';
import { InboxScreen } from '../screens/inbox/InboxScreen.js';
import { NotificationSettingsScreen } from '../screens/inbox/NotificationSettingsScreen.js';
import { LessonScreen } from '../screens/learn/LessonScreen.js';
import { IdentityScreen } from '../screens/onboarding/IdentityScreen.js';
import { IdentityStatusScreen } from '../screens/onboarding/IdentityStatusScreen.js';
import { BacktestScreen } from '../screens/meter/BacktestScreen.js';
import { FactorsScreen } from '../screens/meter/FactorsScreen.js';
import { OrderScreen } from '../screens/orders/OrderScreen.js';
import { OrdersScreen } from '../screens/orders/OrdersScreen.js';
import { ProtectionScreen } from '../screens/protection/ProtectionScreen.js';
import { GoalScreen } from '../screens/retirement/GoalScreen.js';
import { OpenIraScreen } from '../screens/retirement/OpenIraScreen.js';
import { OrderReviewScreen } from '../screens/ticket/OrderReviewScreen.js';
import { TicketScreen } from '../screens/ticket/TicketScreen.js';
import { EditScheduleScreen } from '../screens/transfers/EditScheduleScreen.js';
import { LinkBankScreen } from '../screens/transfers/LinkBankScreen.js';
import { NewTransferScreen } from '../screens/transfers/NewTransferScreen.js';
import { TransferReviewScreen } from '../screens/transfers/TransferReviewScreen.js';
import { TransfersScreen } from '../screens/transfers/TransfersScreen.js';
import { ROUTES } from './routes.js';
import { TabNavigator } from './TabNavigator.js';

// The first screen of each group is where that group starts.

export const SIGNED_OUT_SCREENS = {
  [ROUTES.welcome]: WelcomeScreen,
  [ROUTES.forgotPassword]: ForgotPasswordScreen,
  [ROUTES.protection]: ProtectionScreen,
  [ROUTES.signIn]: SignInScreen,
  [ROUTES.signUp]: SignUpScreen,
  [ROUTES.verifyEmail]: VerifyEmailScreen,
};

export const IDENTITY_FORM_SCREENS = { [ROUTES.identity]: IdentityScreen };

export const IDENTITY_STATUS_SCREENS = { [ROUTES.identityStatus]: IdentityStatusScreen };

export const INVESTOR_SCREENS = {
  [ROUTES.tabs]: TabNavigator,
  [ROUTES.activity]: ActivityScreen,
  [ROUTES.alerts]: AlertsScreen,
  [ROUTES.asset]: AssetScreen,
  [ROUTES.backtest]: BacktestScreen,
  [ROUTES.factors]: FactorsScreen,
  [ROUTES.cash]: CashScreen,
  [ROUTES.changePassword]: ChangePasswordScreen,
  [ROUTES.disclosures]: DisclosuresScreen,
  [ROUTES.editSchedule]: EditScheduleScreen,
  [ROUTES.fees]: FeesScreen,
  [ROUTES.goal]: GoalScreen,
  [ROUTES.inbox]: InboxScreen,
  [ROUTES.lesson]: LessonScreen,
  [ROUTES.linkBank]: LinkBankScreen,
  [ROUTES.match]: MatchScreen,
  [ROUTES.newAlert]: NewAlertScreen,
  [ROUTES.newTransfer]: NewTransferScreen,
  [ROUTES.notificationSettings]: NotificationSettingsScreen,
  [ROUTES.openIra]: OpenIraScreen,
  [ROUTES.order]: OrderScreen,
  [ROUTES.orderReview]: OrderReviewScreen,
  [ROUTES.orders]: OrdersScreen,
  [ROUTES.position]: PositionScreen,
  [ROUTES.profile]: ProfileScreen,
  [ROUTES.protection]: ProtectionScreen,
  [ROUTES.statement]: StatementScreen,
  [ROUTES.statements]: StatementsScreen,
  [ROUTES.ticket]: TicketScreen,
  [ROUTES.transferReview]: TransferReviewScreen,
  [ROUTES.transfers]: TransfersScreen,
};
