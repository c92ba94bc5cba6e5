import { plural } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { formatLegName } from '@/components/legs/legText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { EvaluatedPlan } from '@/models/trips/evaluation/types';
import { formatDate } from '@/utils/dates';

import { formatRerouteCost, formatRideNames } from './planText';

/** The legs on which `plan` leaves the traveller's own route. */
export function ChangedRoutes({ plan }: { plan: EvaluatedPlan }) {
  const engine = useEngine();
  const changedLegs = plan.legs.flatMap((leg) =>
    leg.kind === 'route' && leg.reroute ? { ...leg, reroute: leg.reroute } : [],
  );
  const legCount = changedLegs.length;
  if (legCount === 0) return null;
  return (
    <Card style={styles.card}>
      <Disclosure label={plural(legCount, { one: '# leg takes another route', other: '# legs take another route' })}>
        {changedLegs.map(({ leg, segment, reroute }, index) => (
          <Column key={index} accessible style={styles.leg}>
            <AppText variant="label">{`${formatLegName(engine, leg)} · ${formatDate(leg.date)}`}</AppText>
            <AppText variant="caption">{formatRideNames(segment)}</AppText>
            <AppText variant="caption" isMuted>
              {formatRerouteCost(reroute)}
            </AppText>
          </Column>
        ))}
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  leg: { paddingBottom: space.md },
});
