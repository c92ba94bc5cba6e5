import { plural, t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { MissingTripScreen } from '@/components/navigation/MissingScreen';
import { TripPricingBoundary } from '@/components/trips/TripPricingBoundary';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { type Checklist, useChecklist } from '@/hooks/useChecklist';
import { useEngine } from '@/hooks/useEngine';
import { useTrip } from '@/hooks/useTrip';
import type { ChecklistItem, Stage } from '@/models/guidance/checklist/types';
import type { Trip } from '@/models/trips/records';
import { groupBy } from '@/utils/collections';

import { formatOpenCount } from './bookingText';
import { ChecklistRows } from './ChecklistRows';
import { ChecklistTools } from './ChecklistTools';
import { SuitcaseQuestion, SuitcaseSwitch } from './SuitcaseField';

function formatStage(stage: Stage): string {
  return { first: t`Book first`, ahead: t`Book ahead`, in_japan: t`In Japan` }[stage];
}

function OutdatedPlanNotice({ trip, checklist }: { trip: Trip; checklist: Checklist }) {
  const router = useRouter();
  if (checklist.plan.purchases.every(({ problem, stored }) => !problem || stored.isBought)) return null;
  return (
    <Notice
      tone="caution"
      message={t`Your plan holds a pass or ticket that no longer fits the trip. This list leaves it out.`}
      action={{
        label: t`Open the plan`,
        onPress: () => router.navigate({ pathname: '/trips/[tripId]/plan', params: { tripId: trip.id } }),
      }}
    />
  );
}

function ItemSections({ trip, items }: { trip: Trip; items: readonly ChecklistItem[] }) {
  const pastItems = items.filter(({ isPast }) => isPast);
  const itemsByStage = groupBy(
    items.filter(({ isPast }) => !isPast),
    ({ stage }) => stage,
  );
  const pastCount = pastItems.length;
  return (
    <>
      {[...itemsByStage].map(([stage, stageItems]) => (
        <Section key={stage} title={formatStage(stage)}>
          <ListCard>
            <ChecklistRows trip={trip} items={stageItems} />
          </ListCard>
        </Section>
      ))}
      {pastCount > 0 && (
        <Disclosure label={plural(pastCount, { one: '# item for a past ride', other: '# items for past rides' })}>
          <ListCard>
            <ChecklistRows trip={trip} items={pastItems} />
          </ListCard>
        </Disclosure>
      )}
    </>
  );
}

function TripChecklist({ trip }: { trip: Trip }) {
  const { listOpenItems } = useEngine();
  const checklist = useChecklist(trip);
  if (!checklist) return <LoadingState message={t`Working out what to buy and book…`} />;

  const { items, plan, source } = checklist;
  if (plan.legs.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t`Nothing to do yet`}
        message={t`Add legs, and this lists what to buy, collect and reserve.`}
      />
    );
  }
  const openCount = formatOpenCount(listOpenItems(items).length);
  return (
    <>
      <Column gap="sm">
        <AppText isMuted>{source === 'recommended' ? t`${openCount}, on the recommended plan` : openCount}</AppText>
        <ChecklistTools trip={trip} checklist={checklist} />
        <OutdatedPlanNotice trip={trip} checklist={checklist} />
        {trip.hasLargeSuitcase === null && <SuitcaseQuestion tripId={trip.id} />}
      </Column>
      <ItemSections trip={trip} items={items} />
      {trip.hasLargeSuitcase !== null && <SuitcaseSwitch trip={trip} />}
    </>
  );
}

export function ChecklistScreen({ tripId }: { tripId: string }) {
  const trip = useTrip(tripId);
  if (!trip) return <MissingTripScreen />;
  return (
    <Screen title={t`Checklist`}>
      <TripPricingBoundary trip={trip}>
        <TripChecklist trip={trip} />
      </TripPricingBoundary>
    </Screen>
  );
}
