import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { ReceiptText, Scan, Setting2, type IconComponent } from '../components/icons';
import { ScalePressable } from '../components/ScalePressable';
import { SlidingIndicator } from '../components/SlidingIndicator';
import { playHaptic } from '../feedback/haptics';
import { useBreakpoints, useContentInsets } from '../theme/layout';
import { contentColumn, radius, shadows, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { MainTabParamList } from './paramLists';

type TabName = keyof MainTabParamList;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Scanner: Scan,
  Redemptions: ReceiptText,
  Settings: Setting2,
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  const { bottom } = useContentInsets();

  function selectTab(tabName: TabName) {
    playHaptic('selection');
    navigation.navigate(tabName);
  }

  return (
    <View
      style={[styles.column, { bottom, paddingHorizontal: isNarrow ? spacing.sm : spacing.card }]}
    >
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.tabBar, borderColor: colors.tabBarBorder }]}
      >
        <SlidingIndicator
          selectedIndex={state.index}
          itemCount={state.routes.length}
          style={[styles.indicator, { backgroundColor: colors.tabIndicator }]}
        />
        {(state.routeNames as TabName[]).map((tabName, index) => {
          const Icon = TAB_ICONS[tabName];
          const label = t(`tabs.${tabName}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'selectedTabText' : 'tabText';
          return (
            <ScalePressable
              key={tabName}
              role="tab"
              aria-selected={isSelected}
              // As in the system's tab bar, the label keeps its size and a long press enlarges it.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(tabName)}
              style={styles.tab}
            >
              <Icon size={23} variant={isSelected ? 'Bold' : 'Linear'} color={colors[color]} />
              <AppText variant="tabLabel" color={color} allowFontScaling={false}>
                {label}
              </AppText>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, position: 'absolute' },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radius.full,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  indicator: { borderRadius: radius.full },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
});
