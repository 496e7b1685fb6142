import { wantedAlerts } from '../../core/alerts/wantedAlerts';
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

  const rebuild = oneAtATime(async () => {
    let alertsFailed = false;
    const attempt = async (call: () => Promise<unknown>) => {
      try {
        await call();
      } catch {
        alertsFailed = true;
      }
    };

    const wanted = wantedAlerts(selectAlertSources(getState()), clock.now());
    for (const { id, at, text } of wanted) {
      // An alert's minute can arrive while the ones before it are being set.
      if (at > clock.now()) {
        await attempt(() => notifier.schedule(id, at, text));
      }
    }
    // Cancelling comes last, so that being killed halfway loses no alert.
    await attempt(async () => {
      if (wanted.length === 0) {
        return notifier.cancelAll();
      }
      const wantedIds = new Set(wanted.map(alert => alert.id));
      const staleIds = (await notifier.scheduledIds()).filter(
        id => !wantedIds.has(id),
      );
      await Promise.all(staleIds.map(id => attempt(() => notifier.cancel(id))));
    });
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
  foreground.onChange(isActive => isActive && rebuild());
  rebuild();
  return rebuild;
}
