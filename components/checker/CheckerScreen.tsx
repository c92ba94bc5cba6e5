import { useRouter } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { type StationPairDraft, StationPairFields } from '@/components/stations/StationPairFields';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';

import { CheckerResults } from './CheckerResults';
import { ChipLegend } from './ChipLegend';
import { RecentPairs } from './RecentPairs';

/** The chosen stations live in the route's parameters, so that a link and the Nearby screen can set them. */
export function CheckerScreen({ fromStationId, toStationId }: StationPairDraft) {
  const router = useRouter();

  function setPair(pair: StationPairDraft) {
    router.setParams({ from: pair.fromStationId ?? undefined, to: pair.toStationId ?? undefined });
  }

  return (
    <Screen title="Card checker" isRoot>
      <Column>
        <StationPairFields fromStationId={fromStationId} toStationId={toStationId} onChange={setPair} />
        <Row justify="space-between" isWrapping>
          <Button
            variant="link"
            icon={LocateFixed}
            label="Nearby station"
            onPress={() => router.navigate({ pathname: '/nearby', params: { to: toStationId ?? undefined } })}
          />
          {(fromStationId !== null || toStationId !== null) && (
            <Button variant="link" label="Clear" onPress={() => setPair({ fromStationId: null, toStationId: null })} />
          )}
        </Row>
      </Column>
      {fromStationId !== null && toStationId !== null ? (
        <CheckerResults fromStationId={fromStationId} toStationId={toStationId} />
      ) : (
        <>
          <RecentPairs onPick={setPair} />
          <ChipLegend />
        </>
      )}
    </Screen>
  );
}
