import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TicketX from 'lucide-react-native/icons/ticket-x';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { useTheme } from '@/hooks/useTheme';
import type { CategoryId } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';

const CATEGORY_ICONS: Record<CategoryId, LucideIcon> = {
  'lost-ticket': TicketX,
  'gate-problem': OctagonX,
  'wrong-train': TrainFront,
  'missed-stop': MapPinOff,
  'lost-belongings': Luggage,
  'tickets-and-seats': Armchair,
  'delays-and-disasters': CloudLightning,
  'asking-for-help': MessagesSquare,
  medical: HeartPulse,
};

/** Fits the longest word of any title at the default text size. Larger text gives fewer columns. */
const MIN_TILE_WIDTH = 86;

export function CategoryGrid() {
  const { listCategories } = useSurvivalKit();
  const router = useRouter();
  const theme = useTheme();
  const minWidth = MIN_TILE_WIDTH * useFontScale();
  return (
    <Row align="stretch" isWrapping>
      {listCategories().map(({ id, title }) => (
        <Touchable
          key={id}
          onPress={() => router.push(`/help/categories/${id}`)}
          style={[styles.tile, { minWidth, backgroundColor: theme.surface, borderColor: theme.border }]}
        >
          <View style={[styles.pictogram, { backgroundColor: theme.ink }]}>
            <Icon glyph={CATEGORY_ICONS[id]} size={24} color={theme.onInk} />
          </View>
          <AppText variant="label" isCentered>
            {translateContent(title)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  pictogram: { padding: space.sm, borderRadius: radius.md },
});
