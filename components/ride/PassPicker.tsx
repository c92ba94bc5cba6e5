import { t } from '@lingui/core/macro';

import { ProductList } from '@/components/plan/ProductList';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Overlay } from '@/components/ui/Overlay';
import { Screen } from '@/components/ui/Screen';
import type { PassChoice } from '@/models/store/types';

interface PassPickerProps {
  choice: PassChoice;
  onChoose: (choice: PassChoice) => void;
  onClose: () => void;
}

/** A full-screen list of every pass, which is open while it is mounted. */
export function PassPicker({ choice, onChoose, onClose }: PassPickerProps) {
  const title = t`Which pass do you hold?`;
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen title={title} onClose={onClose}>
        <ListCard>
          <ListRow
            title={t`Follow my trip`}
            subtitle={t`Whatever its plan holds on the day`}
            isSelected={choice.kind === 'from_trips'}
            onPress={() => onChoose({ kind: 'from_trips' })}
          />
          <ListRow
            title={t`No pass`}
            isSelected={choice.kind === 'no_pass'}
            onPress={() => onChoose({ kind: 'no_pass' })}
          />
        </ListCard>
        <ProductList
          hasOnlyPasses
          isSelected={({ family }) => choice.kind === 'pass' && choice.passId === family.id}
          onChoose={({ family }) => onChoose({ kind: 'pass', passId: family.id })}
        />
      </Screen>
    </Overlay>
  );
}
