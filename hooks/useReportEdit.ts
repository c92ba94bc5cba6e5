import { t } from '@lingui/core/macro';
import { useCallback } from 'react';

import type { EditResult, UndoableResult } from '@/models/store/types';

import { describeRefusal } from './refusalText';
import { useShowToast } from './useShowToast';

/** Returns a function that confirms an edit with `message` and Undo, or says why it was refused. A null `message` confirms nothing. */
export function useReportEdit() {
  const showToast = useShowToast();
  return useCallback(
    (result: UndoableResult, message: string | null) => {
      function reportRefusal(editResult: EditResult) {
        if (editResult.kind === 'refused') showToast(describeRefusal(editResult));
      }

      if (result.kind === 'done' && message)
        showToast(message, { label: t`Undo`, onPress: () => reportRefusal(result.undo()) });
      else reportRefusal(result);
    },
    [showToast],
  );
}
