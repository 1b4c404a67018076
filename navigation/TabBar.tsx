import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Text} from '../components/ui/Text';
import {Touchable} from '../components/ui/Touchable';
import {createStyles, useTheme} from '../stylesheets/theme';
import {MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH} from '../stylesheets/tokens';

/** Tabs share this much of the bar evenly. The rest goes to the longer labels. */
const MIN_TABS_PERCENT = 88;

export function createTabOptions(
  title: string,
  Glyph: LucideIcon,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({color, size}) => <Glyph color={color} size={size} />,
  };
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              style={[
                styles.tab,
                {minWidth: `${MIN_TABS_PERCENT / state.routes.length}%`},
              ]}
              onPress={() => navigation.navigate(route.name)}
            >
              <View
                aria-hidden
                style={[styles.indicator, isSelected && styles.selected]}
              >
                {options?.tabBarIcon?.({
                  focused: isSelected,
                  color: colors.onSolid,
                  size: 24,
                })}
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'onSolid' : 'onSolidMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {options?.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {backgroundColor: colors.bar},
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 4,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
  },
  selected: {backgroundColor: colors.barHighlight},
}));
