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

/** `isCompact` leaves room for search results above the keyboard. */
export function EmergencyBanner({ isCompact }: { isCompact: boolean }) {
  const router = useRouter();
  const { accent, onAccent } = useTheme();
  return (
    <Touchable onPress={() => router.push('/help/numbers')} style={[styles.banner, { backgroundColor: accent }]}>
      <Icon glyph={Phone} size={24} color={onAccent} />
      <Column isFlexible>
        <AppText variant={isCompact ? 'label' : 'heading'} color={onAccent}>
          {isCompact ? t`Emergency numbers: 119, 110` : t`Emergency numbers`}
        </AppText>
        {!isCompact && (
          <AppText variant="label" color={onAccent}>
            {t`Ambulance or fire 119 · Police\u00a0110`}
          </AppText>
        )}
      </Column>
      <Icon glyph={ChevronRight} color={onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
});
