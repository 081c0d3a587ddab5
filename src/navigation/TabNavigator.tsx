import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {Icon} from 'components';
import {useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';
import {strings} from 'strings';
import {renderFocusedLayout} from './focusedStoreProvider';
import type {TabParamList} from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  tab: keyof typeof strings.tabs,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title: strings.tabs[tab],
    tabBarButtonTestID: `tab-${tab}`,
    tabBarIcon: ({color}) => <Icon name={icon} size={25} color={color} />,
  };
}

export function TabNavigator() {
  const {colors} = useAppTheme();
  return (
    <Tab.Navigator
      screenLayout={renderFocusedLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
      }}>
      <Tab.Screen
        name="Dashboard"
        options={createTabOptions('dashboard', 'view-dashboard')}
        getComponent={() =>
          require('screens/dashboard/DashboardScreen').DashboardScreen
        }
      />
      <Tab.Screen
        name="Rules"
        options={createTabOptions('rules', 'lightning-bolt')}
        getComponent={() => require('screens/rules/RulesScreen').RulesScreen}
      />
      <Tab.Screen
        name="Guides"
        options={createTabOptions('guides', 'book-open-variant')}
        getComponent={() => require('screens/guides/GuidesScreen').GuidesScreen}
      />
      <Tab.Screen
        name="Settings"
        options={createTabOptions('settings', 'cog')}
        getComponent={() =>
          require('screens/settings/SettingsScreen').SettingsScreen
        }
      />
    </Tab.Navigator>
  );
}
