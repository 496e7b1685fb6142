import type { Backup } from '../core/backup/backupFile';
import { describeLosses } from '../core/backup/describeLosses';
import { merge, replaceAll } from '../core/backup/restore';
import { changeAroundCook } from '../store/actions/changeAroundCook';
import { noticeChanged } from '../store/slices/feedbackSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export function useRestore(backup: Backup) {
  const dispatch = useAppDispatch();

  function restore(how: typeof merge, text: string) {
    // A refusal, or a change to the cook under way, has more to say and replaces this.
    dispatch(noticeChanged({ text }));
    dispatch(
      changeAroundCook(
        (ledger, { now }) => how(ledger, backup, now),
        'The backup changes the dinner that you are cooking.',
      ),
    );
  }
  return {
    /** Empty if Replace all would lose no plan and end no cook. */
    losses: useAppSelector(state => describeLosses(state.ledger, backup)),
    merge: () => restore(merge, 'The backup is merged in.'),
    replaceAll: () => restore(replaceAll, 'The backup is restored.'),
  };
}
