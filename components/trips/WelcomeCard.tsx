import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';

/** Says what the app is for. `children` is its main action. */
export function WelcomeCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      <Column gap="xs">
        <Heading variant="title">Is the Japan Rail Pass worth it?</Heading>
        <AppText isMuted>
          Tap the places you will visit. Tabifare adds up the real fares and compares them with the pass.
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
