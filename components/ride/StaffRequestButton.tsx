import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';

import { type StaffRequest, StaffRequestCard } from './StaffRequestCard';

interface StaffRequestButtonProps {
  label: string;
  'aria-label'?: string;
  request: StaffRequest;
}

/** Opens `request` full screen, in Japanese. */
export function StaffRequestButton({ request, ...labels }: StaffRequestButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon={Languages} {...labels} onPress={() => setIsOpen(true)} />
      {isOpen && <StaffRequestCard request={request} onClose={() => setIsOpen(false)} />}
    </>
  );
}
