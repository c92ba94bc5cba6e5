import { t } from '@lingui/core/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useGuideProgress } from '@/hooks/useGuideProgress';
import { useIsStoreTemporary } from '@/hooks/useIsStoreTemporary';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { useTrack } from '@/hooks/useTrack';
import type { Guide } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';

import { formatGuideProgress } from './formatGuideProgress';
import { GuideStepItem } from './GuideStepItem';
import { MissingHelpScreen } from './MissingHelpScreen';
import { TermNotes } from './TermNotes';

function GuideView({ guide }: { guide: Guide }) {
  const { listGuideTexts } = useSurvivalKit();
  const { doneStepIndexes, toggleStep, clearProgress } = useGuideProgress(guide.id);
  const isStoreTemporary = useIsStoreTemporary();
  const track = useTrack();
  useEffect(() => track({ name: 'guide_opened' }), [track]);

  const progressBar = doneStepIndexes.length > 0 && (
    <Row justify="space-between" isWrapping>
      <Column style={styles.progress}>
        <AppText variant="label">{formatGuideProgress(guide, doneStepIndexes)}</AppText>
        {isStoreTemporary && (
          <AppText variant="caption" isMuted>
            {t`Ticks are not saved`}
          </AppText>
        )}
      </Column>
      <Button variant="link" icon={RotateCcw} label={t`Clear ticks`} onPress={clearProgress} />
    </Row>
  );
  return (
    <Screen title={t`What to do`} footer={progressBar}>
      <Heading variant="title">{translateContent(guide.title)}</Heading>
      <Notice tone="caution" message={translateContent(guide.keyPoint)} />
      <Column>
        {guide.steps.map((step, index) => (
          <GuideStepItem
            key={step.title}
            step={step}
            stepNumber={index + 1}
            isDone={doneStepIndexes.includes(index)}
            onToggle={() => toggleStep(index)}
          />
        ))}
      </Column>
      {guide.notes.length > 0 && (
        <Section title={t`Good to know`}>
          {guide.notes.map((note) => (
            <AppText key={note}>{translateContent(note)}</AppText>
          ))}
        </Section>
      )}
      <TermNotes texts={[guide.title, ...listGuideTexts(guide)]} />
    </Screen>
  );
}

export function GuideScreen({ guideId }: { guideId: string }) {
  const guide = useSurvivalKit().findGuide(guideId);
  return guide ? <GuideView guide={guide} /> : <MissingHelpScreen title={t`We can’t find this guide`} />;
}

const styles = StyleSheet.create({
  progress: { maxWidth: '100%' },
});
