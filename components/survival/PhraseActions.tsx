import { t } from '@lingui/core/macro';
import Copy from 'lucide-react-native/icons/copy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useJapaneseSpeech } from '@/hooks/useJapaneseSpeech';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';

export function PhraseActions({ ja }: { ja: string }) {
  const services = useServices();
  const { speakText, isVoiceMissing } = useJapaneseSpeech();
  const showToast = useShowToast();

  function playPhrase() {
    speakText(ja).catch(() => showToast(t`The phrase could not be played`));
  }

  function copyPhrase() {
    services.copyText(ja).then(
      () => showToast(t`Japanese copied`),
      () => showToast(t`The phrase could not be copied`),
    );
  }

  return (
    <>
      {/* Precedes the buttons, so that it appears where the traveller has just tapped. */}
      {isVoiceMissing && (
        <Notice
          tone="negative"
          icon={VolumeX}
          message={t`This device has no Japanese voice. You can download one in its text-to-speech or spoken content settings. Until then, show the phrase or read it out.`}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" icon={Volume2} label={t`Play aloud`} onPress={playPhrase} />
        <Button variant="secondary" icon={Copy} label={t`Copy Japanese`} onPress={copyPhrase} />
      </ButtonRow>
    </>
  );
}
