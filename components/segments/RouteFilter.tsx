import { t } from '@lingui/core/macro';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { RouteFilterOption, RouteFilterState } from '@/hooks/useSegmentSearch';
import { getLocalName } from '@/utils/i18n';

function formatFilter(option: RouteFilterOption): string {
  switch (option.kind) {
    case 'all':
      return t`All ways`;
    case 'no_express':
      return t`No express`;
    case 'jr':
      return t`JR only`;
    case 'subway':
      return t`Subway only`;
    case 'mode':
      return { bus: t`By bus`, ferry: t`By ferry`, ropeway: t`By ropeway` }[option.mode];
    case 'train':
      return getLocalName(option.train);
  }
}

/** Narrows the ways to go to trains without a surcharge, JR, the subways, a mode or a named train. */
export function RouteFilter({ value, listOptions, onChange }: RouteFilterState) {
  const [openOptions, setOpenOptions] = useState<RouteFilterOption[] | null>(null);
  const title = t`Which ways?`;
  const filterName = formatFilter(value);

  function selectOption(option: RouteFilterOption) {
    setOpenOptions(null);
    onChange(option);
  }

  return (
    <>
      <Button
        variant="link"
        icon={ListFilter}
        label={t`Filter: ${filterName}`}
        onPress={() => setOpenOptions(listOptions())}
      />
      {openOptions && (
        <Sheet title={title} onClose={() => setOpenOptions(null)}>
          <Row role="radiogroup" aria-label={title} isWrapping>
            {openOptions.map((option) => {
              const label = formatFilter(option);
              return (
                <ChoiceChip
                  key={label}
                  label={label}
                  isSelected={label === filterName}
                  onPress={() => selectOption(option)}
                />
              );
            })}
          </Row>
        </Sheet>
      )}
    </>
  );
}
