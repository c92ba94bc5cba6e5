import { t } from '@lingui/core/macro';
import { useIsFocused, useRouter } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import { Suspense, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useEngine } from '@/hooks/useEngine';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { useTheme } from '@/hooks/useTheme';
import type { EvaluatedRouteLeg } from '@/models/trips/evaluation/types';
import { getLocalName, translateContent } from '@/utils/i18n';
import { buildRideParams } from '@/utils/rideContext';

function TroubleSheet({ leg, onClose }: { leg: EvaluatedRouteLeg; onClose: () => void }) {
  const router = useRouter();
  const theme = useTheme();
  const { findGuide } = useSurvivalKit();
  const troubles = useEngine().listRideTroubles(leg);
  const [rideIndex, setRideIndex] = useState(troubles.findIndex(({ isMain }) => isMain));
  const { ride, guideIds } = troubles[rideIndex]!;

  function formatRide(index: number): string {
    const train = getLocalName(troubles[index]!.ride.train);
    const to = getLocalName(troubles[index]!.ride.to);
    return t`${train} to ${to}`;
  }

  // The sheet would cover the guide that it opens. It is back when the guide closes.
  if (!useIsFocused()) return null;
  return (
    <Sheet title={t`Something went wrong`} onClose={onClose}>
      <ListCard>
        <ListRow
          icon={Phone}
          color={theme.tones.negative.ink}
          title={t`It is an emergency`}
          onPress={() => router.push('/help/numbers')}
        />
      </ListCard>
      {troubles.length > 1 && (
        <ChoiceField
          label={t`On which ride?`}
          options={[...troubles.keys()]}
          getLabel={formatRide}
          value={rideIndex}
          onChange={setRideIndex}
        />
      )}
      <ListCard>
        {guideIds.map((guideId) => (
          <ListRow
            key={guideId}
            title={translateContent(findGuide(guideId)!.title)}
            onPress={() =>
              router.push({ pathname: '/help/guides/[guideId]', params: { guideId, ...buildRideParams(ride) } })
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

/** Opens the Survival kit's guides that fit `leg`, with its train, stations and seat already in their phrases. */
export function TroubleButton({ leg }: { leg: EvaluatedRouteLeg }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon={LifeBuoy} label={t`Something went wrong`} onPress={() => setIsOpen(true)} />
      <Suspense>{isOpen && <TroubleSheet leg={leg} onClose={() => setIsOpen(false)} />}</Suspense>
    </>
  );
}
