import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';
import { Alert } from 'react-native';

import { suspendPresses } from '@/hooks/useGuardedPress';

import type { ConfirmDialogProps } from './confirmDialogProps';

/**
 * A double tap's second touch begins within this time. The app cannot filter a system alert's touches, so the alert
 * waits this long to open, and the screen waits this long after it has closed.
 */
export const ALERT_DELAY_MS = 350;

/** Confirms a destructive action in the system's alert. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = t`Cancel`, onConfirm, onCancel } = props;
  const reportAnswer = useEffectEvent((isConfirmed: boolean) => {
    suspendPresses(ALERT_DELAY_MS);
    if (isConfirmed) onConfirm();
    else onCancel();
  });

  useEffect(() => {
    // An alert cannot be withdrawn, so the answer to an outdated one is ignored.
    let isCurrent = true;
    const confirmAction = () => isCurrent && reportAnswer(true);
    const cancelAction = () => isCurrent && reportAnswer(false);

    const timer = setTimeout(() => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancelAction },
          { text: confirmLabel, style: 'destructive', onPress: confirmAction },
        ],
        { cancelable: true, onDismiss: cancelAction },
      );
    }, ALERT_DELAY_MS);

    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [title, message, confirmLabel, cancelLabel]);

  return null;
}
