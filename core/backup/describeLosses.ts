import { listOf, sentences } from '../format/words';
import type { Ledger } from '../ledger/ledger';
import type { Backup } from './backupFile';
import { plansNotIn } from './restore';

/** What Replace all would cost the cook. */
export function describeLosses(ledger: Ledger, backup: Backup) {
  const { cook, syncOn } = ledger.device;
  const names = plansNotIn(backup, ledger).map(plan => plan.name);
  return sentences(
    cook && 'You are still cooking. This ends that cook and stops its alerts.',
    names.length > 0 &&
      `It deletes ${listOf(names)}${syncOn ? ', on your other devices too' : ''}. That can't be undone.`,
  );
}
