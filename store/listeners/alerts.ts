import type { Alert } from '../../core/alerts/alert';
import { owedAlertIds, wantedAlerts } from '../../core/alerts/wantedAlerts';
import { SECOND } from '../../core/time';
import { selectAlertSources } from '../selectors';
import { statusChanged } from '../slices/statusSlice';
import type { StoreContext } from '../types';
import { oneAtATime } from './oneAtATime';
import { retryTimer } from './retryTimer';

const RETRY_AFTER = 30 * SECOND;

/** Keeps the phone's alerts in step with the plans. Gives a function that waits for that. */
export function startAlerts({
  services,
  dispatch,
  getState,
  watch,
}: StoreContext) {
  const { notifier, clock, foreground } = services;

  const setFor = new Map<string, number>();

  async function schedule({ id, at, text }: Alert) {
    // An alert's minute can arrive while the ones before it are being set.
    if (at > clock.now()) {
      await notifier.schedule(id, at, text);
      setFor.set(id, at);
    }
  }

  async function cancelAllBut(keptIds: string[]) {
    if (keptIds.length === 0) {
      return notifier.cancelAll();
    }
    const staleIds = (await notifier.scheduledIds()).filter(
      id => !keptIds.includes(id),
    );
    await Promise.all(staleIds.map(id => notifier.cancel(id)));
  }

  const rebuild = oneAtATime(async () => {
    let alertsFailed = false;
    const attempt = async (call: () => Promise<unknown>) => {
      try {
        await call();
      } catch {
        alertsFailed = true;
      }
    };

    const sources = selectAlertSources(getState());
    const now = clock.now();
    const wanted = wantedAlerts(sources, now);
    for (const alert of wanted) {
      await attempt(() => schedule(alert));
    }
    // An owed alert that an edit has left set for later would call at the wrong time.
    const owedIds = owedAlertIds(sources, now).filter(
      id => (setFor.get(id) ?? now) <= now,
    );
    // Cancelling comes last, so that being killed halfway loses no alert.
    await attempt(() =>
      cancelAllBut([...wanted.map(alert => alert.id), ...owedIds]),
    );
    await attempt(async () =>
      dispatch(
        statusChanged({
          alertPermission: await notifier.permission(),
          exactAlarms: await notifier.exactAlarmsAllowed(),
        }),
      ),
    );
    dispatch(statusChanged({ alertsFailed }));
    retryIf(alertsFailed);
  });
  const retryIf = retryTimer(clock, RETRY_AFTER, rebuild);

  watch(selectAlertSources, rebuild);
  watch(state => state.status.alertPermission, rebuild);
  foreground.onChange(rebuild);
  rebuild();
  return rebuild;
}
