import { usePathname } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { useWide } from '@/core/theme/useWide';

import { CrashScreen } from './FaultScreens';
import { Wordmark } from './Wordmark';

const TABS = [
  { name: '(projects)', key: 'projects', Icon: Trees },
  { name: 'map', key: 'map', Icon: MapIcon },
  { name: 'catalog', key: 'catalog', Icon: BookOpen },
  { name: 'settings', key: 'settings', Icon: Settings },
] as const;

/** Inside a project a phone needs the room more than the tabs. */
const INSIDE_PROJECT = /^\/(project|plot|unit|tree)\//;

export function AppTabs(): ReactElement {
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      unstable_screenErrorBoundary={CrashScreen}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const palette = usePalette();
  const wide = useWide();
  const pathname = usePathname();
  if (!wide && INSIDE_PROJECT.test(pathname)) return null;

  const select = (index: number): void => {
    const route = state.routes[index]!;
    // A second tap on Projects takes its stack back to the list.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  };
  const surface = {
    backgroundColor: palette.card,
    borderColor: palette.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View
      role="navigation"
      style={[surface, wide ? [styles.rail, { paddingTop: insets.top }] : styles.bar]}
    >
      {wide && <Wordmark />}
      <View role="tablist" style={wide ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ key, Icon }, index) => {
          const current = index === state.index;
          const tone = current ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={current}
              onPress={() => select(index)}
              style={[
                styles.tab,
                wide ? styles.railTab : styles.barTab,
                current && { backgroundColor: palette.soft },
              ]}
            >
              <Icon size={22} color={palette[tone]} />
              <Text
                variant={wide ? 'body' : 'caption'}
                strong={current}
                tone={tone}
                maxFontSizeMultiplier={1.5}
              >
                {t.shell.tabs[key]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row', gap: space.xs, padding: space.xs },
  barTab: { flex: 1, gap: 2, paddingVertical: space.xs },
  rail: { width: 200, borderRightWidth: 1 },
  railTabs: { gap: space.xs, padding: space.sm },
  railTab: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  tab: { alignItems: 'center', borderRadius: radius.field },
});
