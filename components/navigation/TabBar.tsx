import { t } from '@lingui/core/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COLUMN_WIDTH, space } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { TABS } from './tabs';

const TAB_ICONS = { index: Route, checker: CreditCard, kit: LifeBuoy, settings: Settings };

/** The tab bar of the web app. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  useLocale();
  const theme = useTheme();
  const barStyle = { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: insets.bottom };

  function pressTab(routeName: string) {
    // The selected tab's screen scrolls to the top on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName, undefined, { merge: true });
  }

  return (
    <View role="navigation" style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? theme.accent : theme.inkMuted;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => pressTab(routeName)}
              style={[styles.tab, { borderColor: isSelected ? color : 'transparent' }]}
            >
              <Icon glyph={TAB_ICONS[routeName]} size={24} color={color} />
              <AppText variant="small" color={color} style={styles.label}>
                {t(label)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, marginTop: -1, paddingVertical: 6, borderTopWidth: 3 },
  // Like the system tab bars, labels keep their size: four of them do not fit a phone at 200%.
  label: { fontSize: TEXT_VARIANTS.small.size, lineHeight: TEXT_VARIANTS.small.lineHeight },
});
