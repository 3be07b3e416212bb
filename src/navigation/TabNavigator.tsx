import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useClaimReminders } from '@/screens/claim/useClaimReminders';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { FlightsScreen } from '@/screens/flights/FlightsScreen';
import { ScansScreen } from '@/screens/scans/ScansScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TrackerScreen } from '@/screens/tracker/TrackerScreen';
import { useUnreadCount } from '@/store';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { useNotificationTaps } from './useNotificationTaps';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Home: House, Scans: MapPin, Flights: Plane, Tracker: Radar, Settings };

export function TabNavigator() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  useNotificationTaps();
  useClaimReminders();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen
        name="Home"
        component={DashboardScreen}
        options={{ title: t('common.tabs.home') }}
      />
      <Tab.Screen
        name="Scans"
        component={ScansScreen}
        options={{ title: t('common.tabs.scans'), tabBarBadge: unreadCount }}
      />
      <Tab.Screen
        name="Flights"
        component={FlightsScreen}
        options={{ title: t('common.tabs.flights') }}
      />
      <Tab.Screen
        name="Tracker"
        component={TrackerScreen}
        options={{ title: t('common.tabs.tracker') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings') }}
      />
    </Tab.Navigator>
  );
}
