import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function EmergencyBanner() {
  const router = useRouter();
  const { accent, onAccent } = useTheme();
  return (
    <Touchable onPress={() => router.push('/help/numbers')} style={[styles.banner, { backgroundColor: accent }]}>
      <Icon glyph={Phone} size={24} color={onAccent} />
      <Column isFlexible>
        <AppText variant="heading" color={onAccent}>
          {t`Emergency numbers`}
        </AppText>
        <AppText variant="label" color={onAccent}>
          {t`Ambulance or fire 119 · Police\u00a0110`}
        </AppText>
      </Column>
      <Icon glyph={ChevronRight} color={onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
});
