import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import type { AdviceState } from '@/hooks/useTripAdvice';
import type { Trip } from '@/models/trips/records';

import { BestBuyLine } from './BestBuyLine';

/** Names the plan to follow, which need not be either side of the verdict, and opens it. */
export function PlanLinkCard({ trip, state }: { trip: Trip; state: AdviceState }) {
  const router = useRouter();
  const { fill, ink } = useTheme().tones.positive;
  return (
    <Touchable onPress={() => router.navigate({ pathname: '/trips/[tripId]/plan', params: { tripId: trip.id } })}>
      <Card style={{ backgroundColor: fill, borderColor: ink }}>
        <Row>
          <Column isFlexible>
            <AppText variant="caption">{trip.isPlanInUse ? t`Your plan` : t`Your best buy`}</AppText>
            <BestBuyLine state={state} />
          </Column>
          <Icon glyph={ChevronRight} color={ink} />
        </Row>
      </Card>
    </Touchable>
  );
}
