import { t } from '@lingui/core/macro';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { ConfirmDialogProps } from './confirmDialogProps';
import { Sheet } from './Sheet';

/** Confirms a destructive action in a sheet, since a browser's own dialog cannot name its buttons. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = t`Cancel`, onConfirm, onCancel } = props;
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText>{message}</AppText>
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </Sheet>
  );
}
