import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COLUMN_WIDTH, space } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

const TABS = [
  { routeName: 'index', label: 'Trips', icon: Route },
  { routeName: 'checker', label: 'Card checker', icon: CreditCard },
  { routeName: 'kit', label: 'Survival kit', icon: LifeBuoy },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

// iOS has no accessibility trait for a tab, so VoiceOver would not announce it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const theme = useTheme();
  const barStyle = { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? theme.accent : theme.inkMuted;
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              style={[styles.tab, { borderColor: isSelected ? color : 'transparent' }]}
            >
              <Icon glyph={icon} size={24} color={color} />
              <AppText variant="small" color={color} allowFontScaling={false} style={styles.label}>
                {label}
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
