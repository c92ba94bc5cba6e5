import { t } from '@lingui/core/macro';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { useTheme } from '@/hooks/useTheme';
import type { GuideStep } from '@/models/content/survival/types';
import { translateContent } from '@/utils/i18n';

import { CallButtons } from './CallButtons';
import { PhraseList } from './PhraseList';

interface GuideStepItemProps {
  step: GuideStep;
  stepNumber: number;
  isDone: boolean;
  onToggle: () => void;
}

const ROUNDEL_SIZE = 30;
const LINE_WIDTH = 2;

export function GuideStepItem({ step, stepNumber, isDone, onToggle }: GuideStepItemProps) {
  const { getPhrase, listEmergencyNumbers } = useSurvivalKit();
  const theme = useTheme();
  const title = translateContent(step.title);
  const color = isDone ? theme.tones.positive.ink : theme.ink;
  const emergencyNumber = listEmergencyNumbers().find(({ id }) => id === step.numberId);
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t`Step ${stepNumber}: ${title}`}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={[styles.roundel, { backgroundColor: color }]}>
          <AppText variant="bodyStrong" color={theme.onInk}>
            {stepNumber}
          </AppText>
        </View>
        <AppText variant="bodyStrong" color={color} style={styles.title}>
          {title}
        </AppText>
        <Icon glyph={isDone ? SquareCheckBig : Square} size={24} color={isDone ? color : theme.borderStrong} />
      </Touchable>
      <Column gap="sm" style={[styles.body, { borderColor: color }]}>
        <AppText isMuted={isDone}>{translateContent(step.text)}</AppText>
        {emergencyNumber && <CallButtons number={emergencyNumber} requestPhraseId={step.requestPhraseId} />}
        {step.phraseIds.length > 0 && <PhraseList phrases={step.phraseIds.map(getPhrase)} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  roundel: {
    minWidth: ROUNDEL_SIZE,
    minHeight: ROUNDEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  title: { flex: 1 },
  body: {
    marginLeft: (ROUNDEL_SIZE - LINE_WIDTH) / 2,
    paddingLeft: (ROUNDEL_SIZE - LINE_WIDTH) / 2 + space.sm,
    paddingBottom: space.md,
    borderLeftWidth: LINE_WIDTH,
  },
});
