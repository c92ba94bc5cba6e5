import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';

import { type StaffRequest, StaffRequestCard } from './StaffRequestCard';

/** Opens `request` full screen, in Japanese. */
export function StaffRequestButton({ label, request }: { label: string; request: StaffRequest }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon={Languages} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <StaffRequestCard request={request} onClose={() => setIsOpen(false)} />}
    </>
  );
}
