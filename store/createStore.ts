import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { answerAlert } from './actions/answerAlert';
import { startAlerts } from './listeners/alerts';
import { keepScreenAwake } from './listeners/keepAwake';
import { load } from './listeners/loading';
import { expireNotices } from './listeners/notices';
import { startSaving } from './listeners/saving';
import { startSyncing } from './listeners/syncing';
import { startVoice } from './listeners/voice';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreContext } from './types';

/** No listener starts until loading ends, so nothing is written or cancelled before then. */
async function start(context: StoreContext) {
  const save = startSaving(context, await load(context));
  const rebuildAlerts = startAlerts(context);
  keepScreenAwake(context);
  startVoice(context);
  expireNotices(context);
  startSyncing(context);
  return { save, rebuildAlerts };
}

/** Builds the one store and begins to load it. It works with no screen too. */
export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk every stored plan on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });

  const started = start({
    services,
    dispatch: store.dispatch,
    getState: store.getState,
    watch: (select, onChange) =>
      listeners.startListening({
        predicate: (_, state, before) => select(before) !== select(state),
        effect: (_, { getState }) => {
          onChange(select(getState()));
        },
      }),
  });

  services.notifier.onResponse(async response => {
    const { save, rebuildAlerts } = await started;
    store.dispatch(answerAlert(response));
    await Promise.all([save(), rebuildAlerts()]);
  });

  return store;
}

export type AppStore = ReturnType<typeof createStore>;
