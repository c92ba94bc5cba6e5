import { Button } from '@/components/ui/Button';
import { FooterError } from '@/components/ui/FooterError';
import { describeRefusal } from '@/hooks/refusalText';
import type { EditResult } from '@/models/store/types';

interface SaveBarProps {
  label: string;
  /** The result of the last save. After a successful one the button is disabled, so a second tap saves nothing. */
  result: EditResult | null;
  isDisabled?: boolean;
  onSave: () => void;
}

/** A form's footer: the Save button, below the reason why the last save was refused. */
export function SaveBar({ label, result, isDisabled, onSave }: SaveBarProps) {
  return (
    <>
      {result?.kind === 'refused' && <FooterError message={describeRefusal(result)} />}
      <Button label={label} disabled={isDisabled || result?.kind === 'done'} onPress={() => onSave()} />
    </>
  );
}
