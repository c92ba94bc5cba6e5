import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export function IconCaption({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row align="flex-start">
      <Icon glyph={icon} size={18} color={useTheme().inkMuted} />
      <Column isFlexible>
        <AppText variant="caption">{text}</AppText>
      </Column>
    </Row>
  );
}
