import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Purchase } from '@/models/plan/types';

import { formatPurchaseDates, formatTotal } from './planText';

export const PURCHASE_TONES: Record<Purchase['kind'], Tone> = {
  pass: 'positive',
  stopover_ticket: 'info',
  airport_ticket: 'neutral',
};

export function PurchaseDetail({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row align="flex-start">
      <Icon glyph={icon} size={18} color={useTheme().inkMuted} />
      <Column isFlexible>
        <AppText variant="caption" isMuted>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

/** The frame of an item of the shopping list: its name, price and dates. */
export function PurchaseCard({ purchase, children }: { purchase: Purchase; children: ReactNode }) {
  return (
    <Card>
      <Column gap="sm">
        <Column>
          <Heading level={3} variant="bodyStrong">
            {purchase.name}
          </Heading>
          <Row align="baseline" isWrapping>
            <AppText variant="title">{formatTotal(purchase)}</AppText>
            <HomeAmount yen={purchase.totalYen} />
          </Row>
        </Column>
        <Badge tone={PURCHASE_TONES[purchase.kind]} icon={CalendarDays} label={formatPurchaseDates(purchase)} />
        {children}
      </Column>
    </Card>
  );
}
