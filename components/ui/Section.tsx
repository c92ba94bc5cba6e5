import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { Column } from './Layout';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Heading>{title}</Heading>
        {hint ? (
          <AppText variant="caption" isMuted>
            {hint}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
