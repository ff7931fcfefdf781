import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Icon, type IconName } from '@shared/components/Icon';
import { colors, faces, radius, shadows, space } from '@shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';

const Tab = createBottomTabNavigator();

const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon name={icon} size={26} color={color} />,
});

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.green,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: faces.chip,
        tabBarStyle: {
          height: 68 + bottom,
          paddingTop: space.xs,
          borderTopWidth: 0,
          borderTopLeftRadius: radius.bar,
          borderTopRightRadius: radius.bar,
          boxShadow: shadows.bar,
        },
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab(t('dashboard.title'), 'clipboard-text-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('settings.title'), 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
