import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { SIZE, SPACE, TYPE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

const TABS = [
  { route: 'index', name: 'tables' },
  { route: 'members', name: 'members' },
  { route: 'settings', name: 'settings' },
] as const;

export function TabsLayout() {
  const { tabs } = useStrings().common;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.name,
        headerTitleAllowFontScaling: false,
        headerRightContainerStyle: { paddingRight: SPACE.xs },
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: colors.accentSoft,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPE.caption,
        tabBarStyle: { backgroundColor: colors.surface, height: SIZE.tabBar + insets.bottom },
      }}
    >
      {TABS.map(({ route, name }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: tabs[name],
            tabBarAccessibilityLabel: tabs[name],
            tabBarIcon: ({ focused }) => <Icon name={name} color={focused ? 'accent' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
