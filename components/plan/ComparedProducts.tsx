import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useEngine } from '@/hooks/useEngine';

const TITLE = 'What was compared';

export function ComparedProducts() {
  const [isOpen, setIsOpen] = useState(false);
  const engine = useEngine();
  return (
    <>
      <ListCard>
        <ListRow
          icon={Scale}
          title={TITLE}
          subtitle="National, regional and city passes, and airport and stopover tickets"
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <AppText variant="caption" isMuted>
            Prices come from guides that quote the operators, so check the official page before you pay. Online discount
            fares are not compared, and buses and boats that a pass includes are not counted.
          </AppText>
          {engine.listComparedProducts().map(({ title, names }) => (
            <Section key={title} title={title}>
              <AppText variant="caption">{names.join('\n')}</AppText>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
