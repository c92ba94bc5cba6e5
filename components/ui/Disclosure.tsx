import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';

import { Button } from './Button';

interface DisclosureProps {
  label: string;
  /** Tells this button from others with the same label. */
  accessibleName?: string;
  children: ReactNode;
}

/** A link that shows or hides `children` below it. */
export function Disclosure({ label, accessibleName, children }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={label}
        aria-label={accessibleName}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}
