import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { layout } from '../src/styles/layout';
import { useDurationMs } from '../src/styles/motion';
import { BORDER_WIDTH, GUTTER, spacing, tabBarMetrics } from '../src/styles/tokens';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { BottomFade } from './ui/EdgeFade';
import { Icon } from './ui/Icon';
import { PressableScale } from './ui/PressableScale';
import { Typography } from './ui/Typography';

const TABS = [
  { routeName: 'index', label: 'Closet', icon: 'shirt' },
  { routeName: 'stylist', label: 'Stylist', icon: 'sparkles' },
  { routeName: 'archive', label: 'Archive', icon: 'library' },
  { routeName: 'social', label: 'Social', icon: 'people' },
  { routeName: 'profile', label: 'Profile', icon: 'person' },
] as const;

/** A screen hides the bar by setting its `tabBarStyle` option to `{ display: 'none' }`. */
export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const transitionDuration = useDurationMs('selection');
  const focusedKey = state.routes[state.index]?.key ?? '';
  const tabs = TABS.flatMap((tab) =>
    state.routes.filter(({ name }) => name === tab.routeName).map((route) => ({ ...tab, route })),
  );
  const focusedIndex = tabs.findIndex(({ route }) => route.key === focusedKey);
  const tabBarStyle = StyleSheet.flatten(descriptors[focusedKey]?.options.tabBarStyle);
  if (tabBarStyle && 'display' in tabBarStyle && tabBarStyle.display === 'none') return null;

  const paddingBottom = insets.bottom + tabBarMetrics.bottomOffset;

  function selectRoute({ key, name, params }: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== focusedKey && !event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <BottomFade height={paddingBottom + spacing.lg} />
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabList}>
          <Animated.View
            style={{
              position: 'absolute',
              width: `${100 / tabs.length}%`,
              height: '100%',
              transform: [{ translateX: `${focusedIndex * 100}%` }],
              transitionProperty: 'transform',
              transitionDuration,
            }}
          >
            <View style={styles.indicator} />
          </Animated.View>
          {tabs.map(({ route, label, icon }) => {
            const isFocused = route.key === focusedKey;
            const colour = isFocused ? 'accent' : 'textSubtle';
            return (
              <PressableScale
                key={route.key}
                role="tab"
                aria-label={label}
                aria-selected={isFocused}
                onPress={() => selectRoute(route)}
                style={[layout.fill, layout.centre]}
              >
                <Icon name={isFocused ? icon : `${icon}-outline`} colour={colour} />
                <Typography variant="captionStrong" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {label}
                </Typography>
              </PressableScale>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    ...surfaces.card,
    ...surfaces.floating,
    width: '100%',
    maxWidth: tabBarMetrics.maxWidth,
    height: tabBarMetrics.height,
    padding: BORDER_WIDTH,
    borderRadius: radii.pill,
  },
  tabList: { flex: 1, flexDirection: 'row' },
  indicator: { flex: 1, borderRadius: radii.pill, backgroundColor: colours.accentContainer },
}));
