import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import { SCROLL_PROPS } from '@/components/ui/scrollProps';
import { space } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTrack } from '@/hooks/useTrack';
import type { StaffMessage } from '@/models/content/survival/types';
import type { SlotValues } from '@/utils/phraseSlots';

import { AnswerChoices } from './AnswerChoices';
import { CardMeaning } from './CardMeaning';
import { FittedJapanese } from './FittedJapanese';

interface StaffCardProps extends StaffMessage {
  /** Prefills the traveller's responses to a question from staff. */
  slotValues?: SlotValues;
  onClose: () => void;
}

/** In a shorter window the meaning and the replies use smaller type. */
const MIN_FULL_SIZE_HEIGHT = 740;

/** The replies scroll only if they would leave the Japanese less than this, as they do with very large text. */
const MIN_JAPANESE_HEIGHT = 96;

/** The replies take the height that they need, and the Japanese is fitted to the rest. */
function StaffCardContent({ ja, en, answers = [], slotValues, onClose }: StaffCardProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = useSafeAreaPadding();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isCompact = useIsShortWindow(MIN_FULL_SIZE_HEIGHT);
  const [isMeaningOpen, setIsMeaningOpen] = useState(false);

  if (isMeaningOpen) {
    return (
      <Screen title={t`What this says`} onClose={() => setIsMeaningOpen(false)}>
        <AppText>{en}</AppText>
      </Screen>
    );
  }

  const hasAnswers = answers.length > 0;
  const isSideBySide = hasAnswers && width > height;
  const bottomPadding = { paddingBottom: insets.bottom };
  return (
    <View style={[styles.fill, isSideBySide && styles.sideBySide, safeAreaPadding, { backgroundColor: theme.surface }]}>
      <View style={hasAnswers && !isSideBySide ? styles.upperMessage : [styles.fill, bottomPadding]}>
        <Row gap="xs" align="flex-start" style={[styles.header, { borderColor: theme.border }]}>
          <IconButton icon={X} label={t`Close`} onPress={onClose} />
          <CardMeaning key={`${width}:${en}`} text={en} isCompact={isCompact} onOpen={() => setIsMeaningOpen(true)} />
        </Row>
        <View style={[styles.japanese, { minHeight: MIN_JAPANESE_HEIGHT * fontScale }]}>
          <FittedJapanese text={ja} />
        </View>
      </View>
      {hasAnswers && (
        <View
          style={[
            isSideBySide ? styles.sidePanel : styles.bottomPanel,
            bottomPadding,
            { backgroundColor: theme.background, borderColor: theme.ink },
          ]}
        >
          <ScrollView {...SCROLL_PROPS} contentContainerStyle={{ padding: isCompact ? space.sm : space.lg }}>
            <AnswerChoices answers={answers} slotValues={slotValues} isCompact={isCompact} />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

/** The full-screen "Show to staff" view. It is open, and keeps the screen awake, while it is mounted. */
export function StaffCard(props: StaffCardProps) {
  const services = useServices();
  const track = useTrack();

  useEffect(() => services.keepScreenAwake(), [services]);
  useEffect(() => {
    track({ name: 'phrase_shown_to_staff' });
  }, [track]);

  return (
    <Overlay label={t`Show to staff`} onClose={props.onClose}>
      <StaffCardContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  upperMessage: { flexGrow: 1 },
  header: { paddingLeft: space.xs, paddingRight: space.md, borderBottomWidth: 1 },
  japanese: { flexGrow: 1, marginHorizontal: space.md, marginVertical: space.xs },
  bottomPanel: { flexShrink: 1, borderTopWidth: 4 },
  sidePanel: { width: '48%', borderLeftWidth: 4 },
});
