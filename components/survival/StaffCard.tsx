import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { space } from '@/constants/theme';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useTrack } from '@/hooks/useTrack';
import type { StaffMessage } from '@/models/content/survival/types';

import { AnswerChoices } from './AnswerChoices';
import { FittedJapanese } from './FittedJapanese';

interface StaffCardProps extends StaffMessage {
  onClose: () => void;
}

/** A message of many lines takes this height for each from the panel below it, up to a fraction of the window. */
const HEIGHT_PER_LINE = 68;
const MAX_RESERVED_HEIGHT_RATIO = 0.75;

/** The full-screen "Show to staff" view. It is open, and keeps the screen awake, while it is mounted. */
export function StaffCard({ ja, en, answers = [], onClose }: StaffCardProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = useSafeAreaPadding();
  const { width, height } = useWindowDimensions();
  const services = useServices();
  const track = useTrack();

  useEffect(() => services.keepScreenAwake(), [services]);
  useEffect(() => {
    track({ name: 'phrase_shown_to_staff' });
  }, [track]);

  const hasAnswers = answers.length > 0;
  const isSideBySide = hasAnswers && width > height;
  const minHeight = Math.min(ja.split('\n').length * HEIGHT_PER_LINE, height * MAX_RESERVED_HEIGHT_RATIO);
  const frameStyle = { backgroundColor: theme.surface, ...safeAreaPadding };
  return (
    <Overlay label="Show to staff" onClose={onClose}>
      <View style={[styles.frame, isSideBySide && styles.sideBySide, frameStyle]}>
        <View style={[styles.message, { minHeight }]}>
          <IconButton icon={X} label="Close" onPress={onClose} style={styles.close} />
          <FittedJapanese text={ja} />
        </View>
        <ScrollView
          tabIndex={0}
          style={[
            isSideBySide ? styles.sidePanel : styles.bottomPanel,
            { backgroundColor: theme.background, borderColor: theme.ink },
          ]}
          contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + space.lg }]}
        >
          <AppText variant="bodyStrong">{en}</AppText>
          {hasAnswers && <AnswerChoices answers={answers} />}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  message: { flex: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  close: { alignSelf: 'flex-start', marginTop: space.xs, marginLeft: -space.md },
  bottomPanel: { flexGrow: 0, maxHeight: '50%', borderTopWidth: 4 },
  sidePanel: { flexGrow: 0, width: '42%', borderLeftWidth: 4 },
  panelContent: { gap: space.md, padding: space.lg },
});
