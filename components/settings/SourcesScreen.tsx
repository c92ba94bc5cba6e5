import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { FARES_AS_OF } from '@/constants/dataVersion';
import { space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import type { Source } from '@/models/content/schemas/sources';
import { formatDate } from '@/utils/dates';
import { translateContent } from '@/utils/i18n';

function SourceRow({ source }: { source: Source }) {
  return (
    <Column gap="xxs" style={styles.row}>
      <AppText variant="bodyStrong">{translateContent(source.name)}</AppText>
      <AppText variant="caption">{translateContent(source.usedFor)}</AppText>
      {[source.address, source.credit && translateContent(source.credit)].filter(Boolean).map((detail) => (
        <AppText key={detail} variant="caption" isMuted selectable>
          {detail}
        </AppText>
      ))}
    </Column>
  );
}

export function SourcesScreen() {
  const sourceGroups = useEngine().listSourceGroups();
  const day = formatDate(FARES_AS_OF, 'dayMonthYear');
  return (
    <Screen title={t`Data sources`}>
      <Notice
        tone="caution"
        title={t`Check the price before you pay`}
        message={t`Fares are as of ${day}. They are worked out from the sources below and were not checked directly with the operators. Tabifare is independent of JR and every other operator.`}
      />
      <Notice
        title={t`The Japanese is model-written`}
        message={t`An AI language model wrote the phrases and cards. No native speaker has reviewed them.`}
      />
      {sourceGroups.map(({ title, sources }) => (
        <Section key={title} title={translateContent(title)}>
          <ListCard>
            {sources.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
