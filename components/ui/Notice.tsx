import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { radius, space, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

interface NoticeProps {
  /** A `negative` notice is announced as an alert. */
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  positive: CircleCheck,
  caution: TriangleAlert,
  negative: CircleAlert,
};

export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, action }: NoticeProps) {
  const { fill, ink } = useTheme().tones[tone];
  const isAlert = tone === 'negative';
  useAnnouncement(isAlert ? message : undefined);
  const isLargeText = useIsLargeText();
  const Body = isLargeText ? Column : Row;
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: fill }]}>
      <Body gap="sm" align={isLargeText ? 'stretch' : 'flex-start'} accessible role={isAlert ? 'alert' : undefined}>
        <Icon glyph={icon} color={ink} />
        <Column gap="xxs" isFlexible={!isLargeText}>
          {title ? (
            <AppText variant="label" color={ink}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption">{message}</AppText>
        </Column>
      </Body>
      {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
});
