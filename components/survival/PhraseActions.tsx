import Copy from 'lucide-react-native/icons/copy';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useJapaneseSpeech } from '@/hooks/useJapaneseSpeech';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';

export function PhraseActions({ ja }: { ja: string }) {
  const services = useServices();
  const speakText = useJapaneseSpeech();
  const showToast = useShowToast();

  function copyPhrase() {
    services.copyText(ja).then(
      () => showToast('Japanese copied'),
      () => showToast('The phrase could not be copied'),
    );
  }

  return (
    <ButtonRow>
      {speakText && (
        <Button
          variant="secondary"
          icon={Volume2}
          label="Play aloud"
          onPress={() => speakText(ja).catch(() => showToast('The phrase could not be played'))}
        />
      )}
      <Button variant="secondary" icon={Copy} label="Copy Japanese" onPress={copyPhrase} />
    </ButtonRow>
  );
}
