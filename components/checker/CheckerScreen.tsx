import { t } from '@lingui/core/macro';
import { useRouter } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import { describeHeldPasses, PassRow } from '@/components/ride/PassRow';
import { type StationPairDraft, StationPairFields } from '@/components/stations/StationPairFields';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useEngine } from '@/hooks/useEngine';
import { useHeldPasses } from '@/hooks/useHeldPasses';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';

import { CheckerResults } from './CheckerResults';
import { ChipLegend } from './ChipLegend';
import { RecentPairs } from './RecentPairs';

/** The chosen stations live in the route's parameters, so that a link and the Nearby screen can set them. */
export function CheckerScreen({ fromStationId, toStationId, ...places }: StationPairDraft) {
  const router = useRouter();
  const { findPlace } = useEngine();
  const today = useToday();
  const { settings, updateSettings } = useSettings();
  const held = useHeldPasses(settings.passChoice, today);

  /** The Nearby screen and links set only a station, and may leave another station's place in the parameters. */
  function findPlaceId(stationId: string | null, placeId: string | undefined) {
    return stationId !== null && findPlace(placeId)?.stationIds.includes(stationId) ? placeId : undefined;
  }
  const pair = {
    fromStationId,
    toStationId,
    fromPlaceId: findPlaceId(fromStationId, places.fromPlaceId),
    toPlaceId: findPlaceId(toStationId, places.toPlaceId),
  };

  function setPair({ fromPlaceId, toPlaceId, ...stations }: StationPairDraft) {
    router.setParams({
      from: stations.fromStationId ?? undefined,
      to: stations.toStationId ?? undefined,
      fromPlaceId,
      toPlaceId,
    });
  }

  return (
    <Screen title={t`Card checker`} isRoot>
      <Column>
        <StationPairFields {...pair} onChange={setPair} />
        <Row justify="space-between" isWrapping>
          <Button
            variant="link"
            icon={LocateFixed}
            label={t`Nearby station`}
            onPress={() => router.navigate({ pathname: '/nearby', params: { to: toStationId ?? undefined } })}
          />
          {(fromStationId !== null || toStationId !== null) && (
            <Button
              variant="link"
              label={t`Clear`}
              onPress={() => setPair({ fromStationId: null, toStationId: null })}
            />
          )}
        </Row>
        <ListCard>
          <PassRow
            {...describeHeldPasses(held, settings.passChoice)}
            choice={settings.passChoice}
            onChange={(passChoice) => updateSettings({ passChoice })}
          />
        </ListCard>
      </Column>
      {fromStationId !== null && toStationId !== null ? (
        <CheckerResults {...pair} fromStationId={fromStationId} toStationId={toStationId} date={today} held={held} />
      ) : (
        <>
          <RecentPairs onPick={setPair} />
          <ChipLegend />
        </>
      )}
    </Screen>
  );
}
