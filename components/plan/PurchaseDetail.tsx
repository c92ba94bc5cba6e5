import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { useTheme } from '@/hooks/useTheme';

export function PurchaseDetail({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row align="flex-start">
      <Icon glyph={icon} size={18} color={useTheme().inkMuted} />
      <Column isFlexible>
        <AppText variant="caption">{text}</AppText>
      </Column>
    </Row>
  );
}
