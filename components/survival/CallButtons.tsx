import { t } from '@lingui/core/macro';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import type { EmergencyNumber } from '@/models/content/survival/types';

import { PhraseStaffCard } from './PhraseStaffCard';

interface CallButtonsProps {
  number: EmergencyNumber;
  requestPhraseId?: string;
}

/** A visitor's SIM often cannot make calls, so a number is never offered without the request to someone else. */
export function CallButtons({ number, requestPhraseId = number.requestPhraseId }: CallButtonsProps) {
  const { displayNumber, dialNumber } = number;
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
          label={t`Call ${displayNumber}`}
          onPress={() => services.openUrl(`tel:${dialNumber}`).catch(() => setHasDialFailed(true))}
        />
        <Button
          variant="secondary"
          icon={Maximize2}
          label={t`Ask someone to call`}
          aria-label={t`Ask someone to call ${displayNumber}`}
          onPress={() => setIsRequestOpen(true)}
        />
      </ButtonRow>
      {hasDialFailed && <Notice tone="negative" message={t`The call was not started. Ask someone to call for you.`} />}
      {isRequestOpen && (
        <PhraseStaffCard template={getPhrase(requestPhraseId)} onClose={() => setIsRequestOpen(false)} />
      )}
    </>
  );
}
