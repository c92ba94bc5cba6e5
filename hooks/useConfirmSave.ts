import { useShowToast } from './useShowToast';
import { useStoreState } from './useStoreState';

/** Returns a function that shows `message` once the latest edit is written. After a failed write it shows nothing. */
export function useConfirmSave() {
  const { session } = useStoreState();
  const showToast = useShowToast();
  return async (message: string) => {
    if (session.kind !== 'ready') return;
    await session.saveEdits();
    if (session.getSaveStatus() === 'saved') showToast(message);
  };
}
