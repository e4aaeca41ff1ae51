import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { Text } from '../components/Text.js';
import { AccountScreen } from '../screens/account/AccountScreen.js';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen.js';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen.js';
import { LearnScreen } from '../screens/learn/LearnScreen.js';
import { RetirementScreen } from '../screens/retirement/RetirementScreen.js';
import { ROUTES } from './routes.js';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: ROUTES.dashboard, icon: 'view-dashboard', component: DashboardScreen },
  { name: ROUTES.discover, icon: 'compass', component: DiscoverScreen },
  { name: ROUTES.retirement, icon: 'flag', component: RetirementScreen },
  { name: ROUTES.learn, icon: 'play-circle', component: LearnScreen },
  { name: ROUTES.account, icon: 'account', component: AccountScreen },
];

const Tabs = createBottomTabNavigator();

function getTabOptions({ name, icon }) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarLabel: ({ focused }) => (
      <Text
        weight={focused ? 'bold' : 'medium'}
        color={focused ? 'text' : 'secondary'}
        allowFontScaling={false}
        style={styles.label}
      >
        {name}
      </Text>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'text' : 'secondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    freezeOnBlur: true,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
  };
  return (
    <Tabs.Navigator backBehavior="history" screenOptions={screenOptions}>
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={getTabOptions(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
}

// The negative margin cancels the tab's padding, so that a bold label fits on a narrow phone.
const styles = StyleSheet.create({ label: { fontSize: 10, lineHeight: 14, marginHorizontal: -5 } });
