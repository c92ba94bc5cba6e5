import { useRouter } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { VerdictBadge } from '@/components/verdict/VerdictBadge';
import { space } from '@/constants/theme';
import { useLegs } from '@/hooks/useLegs';
import type { Trip } from '@/models/trips/types';
import { addIsoDays, formatDate, type IsoDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { countTripDays } from '@/utils/tripDates';

interface TripCardProps {
  trip: Trip;
  onOpenMenu: (trip: Trip) => void;
}

/** Formats `dayCount` days from `startDate`: "5 Mar to 11 Mar 2027". */
function formatTripDates(startDate: IsoDate, dayCount: number): string {
  const lastDateText = formatDate(addIsoDays(startDate, dayCount - 1), 'dayMonthYear');
  return dayCount === 1 ? lastDateText : `${formatDate(startDate, 'dayMonth')} to ${lastDateText}`;
}

export const TripCard = memo(function TripCard({ trip, onOpenMenu }: TripCardProps) {
  const router = useRouter();
  const legs = useLegs(trip.id);
  const dayCount = countTripDays(trip, legs);
  const details = [
    formatTripDates(trip.startDate, dayCount),
    formatCount(dayCount, 'day'),
    formatCount(legs.length, 'leg'),
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.navigate({ pathname: '/trips/[tripId]', params: { tripId: trip.id } })}
        onLongPress={() => onOpenMenu(trip)}
        style={styles.summary}
      >
        <Column gap="xxs">
          <AppText variant="title">{trip.name}</AppText>
          <AppText variant="caption" isMuted>
            {details.join(' · ')}
          </AppText>
        </Column>
        <VerdictBadge trip={trip} />
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${trip.name}`}
        onPress={() => onOpenMenu(trip)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0, marginBottom: space.md },
  summary: { flex: 1, gap: space.md, padding: space.lg, paddingRight: 0 },
  menuButton: { marginTop: space.sm },
});
