import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GradientFill, Text, Touchable } from '../../components/ui';
import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useContentPadding';

const TAB_ICONS = {
  Home: House,
  Buy: CarFront,
  Sell: Tag,
  Jobs: ClipboardCheck,
  Insights: ChartColumn,
  MyPage: UserRound,
};
const RAISED_SIZE = 48;
const RAISED_OVERHANG = 14;
const FADE_STOPS = [
  { offset: 0, color: colors.background, opacity: 0 },
  { offset: 0.6, color: colors.background },
];

type TabName = keyof typeof TAB_ICONS;

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const TabIcon = TAB_ICONS[name];
  const isRaised = name === 'Sell' || name === 'Jobs';
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      // iOS has no trait for a tab, and would announce it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={isRaised && styles.raised}>
        <TabIcon
          size={22}
          strokeWidth={isSelected || isRaised ? 2.4 : 1.8}
          color={colors[isRaised ? 'onAccent' : color]}
        />
      </View>
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottomInset = useBottomInset();
  const centerTab = state.routeNames.includes('Jobs') ? 'Jobs' : 'Sell';
  const tabNames: TabName[] = ['Home', 'Buy', centerTab, 'Insights', 'MyPage'];

  function openTab(name: TabName) {
    const route = state.routes.find(candidate => candidate.name === name);
    if (route) {
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
    }
    navigation.navigate(name === 'Sell' ? 'PlateEntry' : name);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <GradientFill stops={FADE_STOPS} />
      {/* The row includes the raised button's overhang, because Android ignores touches outside a parent. */}
      <View role="tablist" style={styles.row}>
        <View style={styles.dock} />
        {tabNames.map(name => (
          <TabButton
            key={name}
            name={name}
            isSelected={state.routes[state.index]?.name === name}
            onPress={() => openTab(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    height: sizes.tabBar + RAISED_OVERHANG,
    paddingHorizontal: spacing.xs,
  },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBar,
    borderRadius: radii.cardLarge,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: 11,
  },
  raised: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
});
