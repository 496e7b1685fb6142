import { isNewer, type SyncRecord } from '../../core/sync/syncRecord';
import { SyncRefusedError, type SyncStore } from '../../services/syncStore';
import { createSignal } from './signal';

interface CloudConditions {
  delayMs: number;
  offline: boolean;
  refuse: boolean;
}

/** One cloud account, held in memory. Each device connects to it once. */
export function createFakeCloud() {
  const held = new Map<string, { json: string; revision: number }>();
  const pushes = createSignal<[from: SyncStore]>();
  let revision = 0;

  function connect() {
    const conditions: CloudConditions = {
      delayMs: 0,
      offline: false,
      refuse: false,
    };
    const changes = createSignal();

    async function reachCloud() {
      if (conditions.delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, conditions.delayMs));
      }
      if (conditions.offline) {
        throw new Error('The cloud is out of reach.');
      }
      if (conditions.refuse) {
        throw new SyncRefusedError('The account is signed out.');
      }
    }

    const store: SyncStore = {
      reach: 'live',
      async push(records) {
        await reachCloud();
        for (const record of records) {
          const older = held.get(record.key);
          if (!older || isNewer(record, JSON.parse(older.json))) {
            held.set(record.key, {
              json: JSON.stringify(record),
              revision: ++revision,
            });
          }
        }
        pushes.emit(store);
      },
      async pull(since) {
        await reachCloud();
        const newer = [...held.values()].filter(
          entry => entry.revision > Number(since),
        );
        return {
          records: newer.map((entry): SyncRecord => JSON.parse(entry.json)),
          cursor: String(revision),
        };
      },
      onChange: changes.subscribe,
      // Like iCloud, it hands nothing to a new phone until sync is switched on.
      cameWithPlans: async () => false,
      withdraw: async () => {},
    };
    pushes.subscribe(
      from => from !== store && !conditions.offline && changes.emit(),
    );

    function setConditions(change: Partial<CloudConditions>) {
      Object.assign(conditions, change);
      changes.emit();
    }
    return { ...store, conditions, setConditions };
  }

  return { connect };
}

export type FakeCloud = ReturnType<typeof createFakeCloud>;
