import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { EmergencyNumber } from '@/models/content/survival/types';

import { StaffCard } from './StaffCard';

/** A visitor's SIM often cannot make calls, so a number is never offered without the request to someone else. */
export function CallButtons({ number }: { number: EmergencyNumber }) {
  const { getPhrase } = useSurvivalKit();
  const services = useServices();
  const [isRequestOpen, setIsRequestOpen] = useState(false);
  const [hasDialFailed, setHasDialFailed] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          variant="danger"
          icon={Phone}
          label={`Call ${number.displayNumber}`}
          onPress={() => services.openUrl(`tel:${number.dialNumber}`).catch(() => setHasDialFailed(true))}
        />
        <Button
          variant="secondary"
          icon={Maximize2}
          label="Ask someone to call"
          aria-label={`Ask someone to call ${number.displayNumber}`}
          onPress={() => setIsRequestOpen(true)}
        />
      </ButtonRow>
      {hasDialFailed && <Notice tone="negative" message="The call was not started. Ask someone to call for you." />}
      {isRequestOpen && <StaffCard {...getPhrase(number.requestPhraseId)} onClose={() => setIsRequestOpen(false)} />}
    </>
  );
}
