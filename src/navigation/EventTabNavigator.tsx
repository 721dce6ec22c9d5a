import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import EventTabStrip from '../components/app/EventTabStrip';
import OfflineBanner from '../components/app/OfflineBanner';
import { usePermissions } from '../hooks/usePermissions';
import EventOverviewScreen from '../screens/events/EventOverviewScreen';
import EventFinanceScreen from '../screens/finance/EventFinanceScreen';
import EventGuestsScreen from '../screens/guests/EventGuestsScreen';
import EventMessagesScreen from '../screens/messages/EventMessagesScreen';
import EventMicrositeScreen from '../screens/microsite/EventMicrositeScreen';
import EventRegistrationScreen from '../screens/registration/EventRegistrationScreen';
import EventTasksScreen from '../screens/tasks/EventTasksScreen';
import type { EventTabParamList } from './types';

const Tabs = createBottomTabNavigator<EventTabParamList>();

const TITLE_KEYS = {
  EventOverview: 'overview',
  EventRegistration: 'registration',
  EventGuests: 'guests',
  EventTasks: 'tasks',
  EventFinance: 'finance',
  EventMessages: 'messages',
  EventMicrosite: 'microsite',
} as const;

interface EventTab {
  name: keyof EventTabParamList;
  component: ComponentType;
  isVisible: boolean;
}

export default function EventTabNavigator() {
  const { t } = useTranslation();
  const { canManageEvents, canViewFinance } = usePermissions();
  const tabs: EventTab[] = [
    { name: 'EventOverview', component: EventOverviewScreen, isVisible: true },
    { name: 'EventRegistration', component: EventRegistrationScreen, isVisible: canManageEvents },
    { name: 'EventGuests', component: EventGuestsScreen, isVisible: true },
    { name: 'EventTasks', component: EventTasksScreen, isVisible: true },
    { name: 'EventFinance', component: EventFinanceScreen, isVisible: canViewFinance },
    { name: 'EventMessages', component: EventMessagesScreen, isVisible: canManageEvents },
    { name: 'EventMicrosite', component: EventMicrositeScreen, isVisible: canManageEvents },
  ];

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      tabBar={(props) => (
        <>
          <EventTabStrip {...props} />
          <OfflineBanner />
        </>
      )}
    >
      {tabs
        .filter((tab) => tab.isVisible)
        .map(({ name, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: t(`app.event_tabs.${TITLE_KEYS[name]}`) }}
          />
        ))}
    </Tabs.Navigator>
  );
}
