import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import type { RouteFilterOption, RouteFilterState } from '@/hooks/useSegmentSearch';

const TITLE = 'Which trains?';

/** Narrows the ways to go to JR, to the subways or to a named train. */
export function RouteFilter({ value, listOptions, onChange }: RouteFilterState) {
  const [openOptions, setOpenOptions] = useState<RouteFilterOption[] | null>(null);

  function selectOption(option: RouteFilterOption) {
    setOpenOptions(null);
    onChange(option);
  }

  return (
    <>
      <Button
        variant="link"
        icon={ListFilter}
        label={`Filter: ${value.label}`}
        onPress={() => setOpenOptions(listOptions())}
      />
      {openOptions && (
        <Sheet title={TITLE} onClose={() => setOpenOptions(null)}>
          <Row role="radiogroup" aria-label={TITLE} isWrapping>
            {openOptions.map((option) => (
              <ChoiceChip
                key={option.label}
                label={option.label}
                isSelected={option.label === value.label}
                onPress={() => selectOption(option)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
