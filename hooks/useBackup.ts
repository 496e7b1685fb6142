import { useState } from 'react';
import type { Backup } from '../core/backup/backupFile';
import { describeLosses } from '../core/backup/describeLosses';
import { checkBackupSize, readBackup } from '../core/backup/readBackup';
import { merge, replaceAll } from '../core/backup/restore';
import { Refusal } from '../core/refusal';
import { changeAroundCook } from '../store/actions/changeAroundCook';
import { backUp } from '../store/actions/fileActions';
import { noticeChanged } from '../store/slices/feedbackSlice';
import { letScreenDraw } from './letScreenDraw';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

type Picked =
  | { backup: Backup; cause?: undefined }
  | { backup?: undefined; cause: string };

export function useBackup() {
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const [isBusy, setBusy] = useState(false);
  const [picked, setPicked] = useState<Picked | null>(null);

  async function whileBusy(work: () => Promise<void>) {
    setBusy(true);
    await letScreenDraw();
    await work().finally(() => setBusy(false));
  }

  async function pickFile() {
    try {
      const file = await filePicker.pick();
      if (file) {
        checkBackupSize(file.sizeBytes);
        await whileBusy(async () =>
          setPicked({ backup: readBackup(await file.readText()) }),
        );
      }
    } catch (error) {
      setPicked({
        cause:
          error instanceof Refusal
            ? error.message
            : "It couldn't be opened as UTF-8 text. Try another copy.",
      });
    }
  }

  return {
    isBusy,
    picked,
    pickFile,
    forgetFile: () => setPicked(null),
    backUp: () => whileBusy(() => dispatch(backUp())),
  };
}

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
