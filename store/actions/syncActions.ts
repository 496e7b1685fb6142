import { switchSync } from '../../core/sync/queue';
import { changeLedger } from './changeLedger';

export const setSync = (syncOn: boolean) =>
  changeLedger(ledger => switchSync(ledger, syncOn));
