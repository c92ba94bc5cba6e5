import { t } from '@lingui/core/macro';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { translateContent } from '@/utils/i18n';

import { GuideList } from './GuideList';
import { MissingHelpScreen } from './MissingHelpScreen';
import { PhraseList } from './PhraseList';

export function CategoryScreen({ categoryId }: { categoryId: string }) {
  const category = useSurvivalKit().findCategory(categoryId);
  if (!category) return <MissingHelpScreen title={t`We can’t find this topic`} />;
  return (
    <Screen title={translateContent(category.title)}>
      <Section title={t`What to do`}>
        <GuideList guides={category.guides} />
      </Section>
      <Section title={t`What to say`}>
        <PhraseList phrases={category.phrases} />
      </Section>
    </Screen>
  );
}
