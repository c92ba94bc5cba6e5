import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';

export function PendingItemRow() {
  return <ListRow title={t`Working out what to buy and book…`} />;
}

/** A day's height cannot be known in advance. This keeps the trip cards out of view until they have their position. */
export function PendingDayRow() {
  return (
    <View style={{ minHeight: useWindowDimensions().height }}>
      <ListRow title={t`Working out today’s rides…`} />
    </View>
  );
}
