import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';

import { GuideList } from './GuideList';
import { MissingHelpScreen } from './MissingHelpScreen';
import { PhraseList } from './PhraseList';

export function CategoryScreen({ categoryId }: { categoryId: string }) {
  const category = useSurvivalKit().findCategory(categoryId);
  if (!category) return <MissingHelpScreen subject="topic" />;
  return (
    <Screen title={category.title}>
      <Section title="What to do">
        <GuideList guides={category.guides} />
      </Section>
      <Section title="What to say">
        <PhraseList phrases={category.phrases} />
      </Section>
    </Screen>
  );
}
