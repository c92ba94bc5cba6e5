import { plural, t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet } from 'react-native';

import { ChecklistRows } from '@/components/checklist/ChecklistRows';
import { formatLegName } from '@/components/legs/legText';
import { formatTrainNames } from '@/components/segments/segmentText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DividedRows } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { IconCaption } from '@/components/ui/IconCaption';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/constants/theme';
import type { Checklist } from '@/hooks/useChecklist';
import { useChecklistActions } from '@/hooks/useChecklistActions';
import { useEngine } from '@/hooks/useEngine';
import { useLegActions } from '@/hooks/useLegActions';
import { useJapanTime, useToday } from '@/hooks/useToday';
import type { ChecklistItem } from '@/models/guidance/checklist/types';
import type { Today } from '@/models/guidance/today/buildToday';
import type { EvaluatedLeg } from '@/models/trips/evaluation/types';
import type { Leg, Trip } from '@/models/trips/records';

import { NextRide } from './NextRide';
import { describeValidity } from './todayText';

interface DayRowsProps {
  trip: Trip;
  checklist: Checklist;
}

function Rides({ trip, checklist, day: { remainingLegs, hasRides } }: DayRowsProps & { day: Today }) {
  const router = useRouter();
  const { setRidden } = useChecklistActions(trip.id);
  const [nextLeg] = remainingLegs;
  if (!nextLeg) return <ListRow title={hasRides ? t`No more rides today` : t`No rides today`} />;
  const laterCount = remainingLegs.length - 1;
  return (
    <Column>
      <NextRide trip={trip} checklist={checklist} evaluatedLeg={nextLeg} />
      <Row justify="space-between" isWrapping style={styles.actions}>
        <Button
          variant="link"
          icon={Check}
          label={t`Mark as ridden`}
          actionKey={nextLeg.leg.id}
          onPress={() => setRidden(checklist, nextLeg.leg, true)}
        />
        {laterCount > 0 && (
          <Button
            variant="link"
            label={plural(laterCount, { one: '# more ride today', other: '# more rides today' })}
            onPress={() => router.navigate({ pathname: '/trips/[tripId]', params: { tripId: trip.id } })}
          />
        )}
      </Row>
    </Column>
  );
}

function DueItems({ title, trip, items }: { title: string; trip: Trip; items: readonly ChecklistItem[] }) {
  return (
    <Column>
      <Heading level={3} variant="small" isMuted style={styles.itemsTitle}>
        {title}
      </Heading>
      <ChecklistRows trip={trip} items={items} offersUndo />
    </Column>
  );
}

function TomorrowRide({ evaluatedLeg }: { evaluatedLeg: EvaluatedLeg<Leg> }) {
  const { leg } = evaluatedLeg;
  const { openRideGuide } = useLegActions(leg.tripId);
  const ride = formatLegName(useEngine(), leg);
  const details = [leg.departureTime, evaluatedLeg.kind === 'route' && formatTrainNames(evaluatedLeg.segment.steps)];
  return (
    <ListRow
      title={t`Tomorrow: ${ride}`}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => openRideGuide(leg)}
    />
  );
}

/** The rows of the card of a trip that is under way. */
export function DayRows({ trip, checklist }: DayRowsProps) {
  const today = useToday();
  const day = useEngine().buildToday(checklist.plan, checklist.items, today, useJapanTime());
  const { validities, todayItems, tomorrowItems, tomorrowLeg } = day;
  const isRecommended =
    checklist.source === 'recommended' && validities.some(({ purchase }) => !purchase.stored.isBought);
  return (
    <DividedRows>
      <Rides trip={trip} checklist={checklist} day={day} />
      {validities.length > 0 && (
        <Column gap="xs" style={styles.validities}>
          {validities.map((validity) => (
            <IconCaption key={validity.purchase.key} icon={Ticket} text={describeValidity(validity)} />
          ))}
          {isRecommended && (
            <AppText
              variant="caption"
              isMuted
            >{t`This follows the recommended plan, which you haven’t marked as bought.`}</AppText>
          )}
        </Column>
      )}
      {todayItems.length > 0 && <DueItems title={t`To do today`} trip={trip} items={todayItems} />}
      {tomorrowLeg && <TomorrowRide evaluatedLeg={tomorrowLeg} />}
      {tomorrowItems.length > 0 && <DueItems title={t`For tomorrow`} trip={trip} items={tomorrowItems} />}
    </DividedRows>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: 0, paddingHorizontal: space.lg },
  validities: { paddingHorizontal: space.lg, paddingVertical: space.md },
  itemsTitle: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
