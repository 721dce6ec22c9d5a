import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import MainTabBar from '../components/app/MainTabBar';
import { Icon, type IconName } from '../components/ui';
import { usePendingApprovalCount } from '../hooks/usePendingApprovalCount';
import { usePermissions } from '../hooks/usePermissions';
import ContactListScreen from '../screens/contacts/ContactListScreen';
import EventListScreen from '../screens/events/EventListScreen';
import FinanceHomeScreen from '../screens/finance/FinanceHomeScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TasksHomeScreen from '../screens/tasks/TasksHomeScreen';
import type { MainTabParamList } from './types';

const Tabs = createBottomTabNavigator<MainTabParamList>();

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof MainTabParamList, { filled: IconName; outline: IconName }> = {
  Events: { filled: 'calendar-star', outline: 'calendar-star-outline' },
  Contacts: { filled: 'account-group', outline: 'account-group-outline' },
  Tasks: { filled: 'check-circle', outline: 'checkbox-marked-circle-outline' },
  Finance: { filled: 'wallet', outline: 'wallet-outline' },
  Settings: { filled: 'cog', outline: 'cog-outline' },
};

export default function MainTabNavigator() {
  const { t } = useTranslation();
  const { canViewFinance } = usePermissions();
  const approvalCount = usePendingApprovalCount();
  const approvalOptions = approvalCount > 0 && {
    tabBarBadge: approvalCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : approvalCount,
    tabBarAccessibilityLabel: t('app.tabs.tasks_with_approvals', { total: approvalCount }),
  };

  return (
    <Tabs.Navigator
      tabBar={(props) => <MainTabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused, size }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'filled' : 'outline']}
            size={size}
            color={focused ? 'primaryText' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tabs.Screen
        name="Events"
        component={EventListScreen}
        options={{ title: t('app.tabs.events') }}
      />
      <Tabs.Screen
        name="Contacts"
        component={ContactListScreen}
        options={{ title: t('app.tabs.contacts') }}
      />
      <Tabs.Screen
        name="Tasks"
        component={TasksHomeScreen}
        options={{ title: t('app.tabs.tasks'), ...approvalOptions }}
      />
      {canViewFinance && (
        <Tabs.Screen
          name="Finance"
          component={FinanceHomeScreen}
          options={{ title: t('app.tabs.finance') }}
        />
      )}
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('app.tabs.settings') }}
      />
    </Tabs.Navigator>
  );
}
