import { useState } from 'react';
import type { Backup } from '../core/backup/backupFile';
import { checkBackupSize, readBackup } from '../core/backup/readBackup';
import { merge, replaceAll } from '../core/backup/restore';
import { Refusal } from '../core/refusal';
import { changeLedger } from '../store/actions/changeLedger';
import { backUp } from '../store/actions/fileActions';
import { selectCookingPlanId } from '../store/selectors';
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
    if (dispatch(changeLedger((ledger, { now }) => how(ledger, backup, now)))) {
      dispatch(noticeChanged({ text }));
    }
  }
  return {
    isCookUnderWay: useAppSelector(selectCookingPlanId) !== null,
    merge: () => restore(merge, 'The backup is merged in.'),
    replaceAll: () => restore(replaceAll, 'The backup is restored.'),
  };
}
