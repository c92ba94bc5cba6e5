import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useEngine } from '@/hooks/useEngine';
import type { ProductGroup } from '@/models/passes/types';
import { i18n, translateContent } from '@/utils/i18n';

export type ProductFamily = ProductGroup['families'][number];

function formatGroupTitle(kind: ProductGroup['kind']): string {
  switch (kind) {
    case 'national':
      return t`The whole country`;
    case 'regional':
      return t`JR regional passes`;
    case 'city':
      return t`City passes`;
    case 'private':
      return t`Other railways and buses`;
    case 'visitor_ticket':
      return t`One-way and return tickets`;
  }
}

function matchesQuery({ family }: ProductFamily, query: string): boolean {
  const names = `${translateContent(family.name)} ${family.name}`.toLowerCase();
  return query
    .normalize('NFKC')
    .toLowerCase()
    .split(/[\s'’-]+/)
    .every((word) => names.includes(word));
}

function sortByName(families: readonly ProductFamily[]): ProductFamily[] {
  const collator = new Intl.Collator(i18n.locale);
  const getName = ({ family }: ProductFamily) => translateContent(family.name);
  return [...families].sort((first, second) => collator.compare(getName(first), getName(second)));
}

interface ProductListProps {
  hasOnlyPasses?: boolean;
  /** When given, the rows are radio buttons. */
  isSelected?: (family: ProductFamily) => boolean;
  onChoose?: (family: ProductFamily) => void;
}

/** Every pass and visitor ticket, by group, under a search field. */
export function ProductList({ hasOnlyPasses, isSelected, onChoose }: ProductListProps) {
  const [query, setQuery] = useState('');
  const groups = useEngine()
    .listProductGroups()
    .filter(({ kind }) => !hasOnlyPasses || kind !== 'visitor_ticket')
    .map(({ kind, families }) => ({ kind, families: families.filter((family) => matchesQuery(family, query)) }))
    .filter(({ families }) => families.length > 0);
  return (
    <>
      <SearchField label={t`Search passes`} value={query} onChangeText={setQuery} />
      {groups.length === 0 && <AppText isMuted>{t`Tabifare has no pass or ticket of that name.`}</AppText>}
      {groups.map(({ kind, families }) => (
        <Section key={kind} title={formatGroupTitle(kind)}>
          <ListCard>
            {(kind === 'national' ? families : sortByName(families)).map((item) => (
              <ListRow
                key={item.family.id}
                title={translateContent(item.family.name)}
                isSelected={isSelected?.(item)}
                onPress={onChoose && (() => onChoose(item))}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
