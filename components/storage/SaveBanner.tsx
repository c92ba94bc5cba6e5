import { t } from '@lingui/core/macro';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { MAX_COLUMN_WIDTH, space, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSafeAreaPadding } from '@/hooks/useSafeAreaPadding';
import { useTheme } from '@/hooks/useTheme';

interface SaveBannerProps {
  tone: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** In a shorter window the text scrolls, so that the banner does not push the screen's buttons out of view. */
const MIN_HEIGHT_FOR_WHOLE_TEXT = 360;

export function SaveBanner({ tone, title, message, action }: SaveBannerProps) {
  const { fill, ink } = useTheme().tones[tone];
  const safeAreaPadding = useSafeAreaPadding();
  const isShortWindow = useIsShortWindow(MIN_HEIGHT_FOR_WHOLE_TEXT);
  useAnnouncement(t`${title}. ${message}`);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: fill }, safeAreaPadding]}>
      <Row isWrapping style={styles.content}>
        <ScrollView scrollEnabled={isShortWindow} style={[styles.text, isShortWindow && styles.scrollingText]}>
          <AppText variant="label" color={ink}>
            {title}
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </ScrollView>
        {action && <Button variant="secondary" {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flexGrow: 1, flexBasis: 180 },
  scrollingText: { maxHeight: 88 },
});
