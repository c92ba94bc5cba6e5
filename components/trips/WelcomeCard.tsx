import { t } from '@lingui/core/macro';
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
        <Heading variant="title">{t`Is the Japan Rail Pass worth it?`}</Heading>
        <AppText isMuted>
          {t`Paste your itinerary, or tap the places you will visit. Tabifare adds up the real fares, compares every pass and says what to buy.`}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
