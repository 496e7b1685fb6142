import { useState } from 'react';
import type { Backup } from '../core/backup/backupFile';
import { checkBackupSize, readBackup } from '../core/backup/readBackup';
import { Refusal } from '../core/refusal';
import { backUp } from '../store/actions/fileActions';
import { letScreenDraw } from './letScreenDraw';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

type Picked =
  { backup: Backup; cause?: undefined } | { backup?: undefined; cause: string };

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
