// Puts the alarm together: storage, fences, the ride session and alerts, behind
// one state for the screens. It starts by itself and needs no screen mounted.

import { createAlerter } from '../alerts/alerter';
import { mapNetwork } from '../network/networkMap';
import type { NetworkMap } from '../network/networkMap';
import type { Pack, PackShelf } from '../network/pack';
import type { Ports } from '../ports';
import {
  NO_CHOICES,
  withFields,
  withNetwork,
  withoutStation,
  withSettings,
  withStation,
} from '../saved/choices';
import type { Choices } from '../saved/choices';
import { createKeeper } from '../saved/keeper';
import { ASLEEP } from '../tracker/ride';
import type { RideReport } from '../tracker/types';
import { ask, attempt } from './attempt';
import { createFencer } from './fencer';
import { goalsFor } from './goals';
import { createSession } from './session';
import { createStore } from './store';
import type { Alarm, AlarmState, SaveResult } from './types';

/** The phone itself reports crossings up to about this late. */
const CROSSING_KEEPS_MS = 10 * 60_000;

const maps = new WeakMap<Pack, NetworkMap>();

function mapOf(pack: Pack): NetworkMap {
  const map = maps.get(pack) ?? mapNetwork(pack);
  maps.set(pack, map);
  return map;
}

export function createAlarm(ports: Ports, shelf: PackShelf): Alarm {
  const { clock, notifier, permissions, watcher } = ports;
  const store = createStore<AlarmState>({
    loaded: false,
    ...NO_CHOICES,
    ride: ASLEEP.state,
    card: null,
    alerts: [],
    obstacles: [],
    testPending: false,
  });
  const isNetwork = (id: string): boolean =>
    shelf.networks.some(network => network.id === id);
  const alerter = createAlerter(ports);
  const fencer = createFencer(watcher);
  const session = createSession(ports, alerter, fencer, publish);
  const keeper = createKeeper(ports.storage, isNetwork, apply);

  let map: NetworkMap | null = null;
  /** Undefined until the rider's choices are known. */
  let goals: ReturnType<typeof goalsFor> | undefined;
  let armed = Promise.resolve();
  /** What the phone reported before the choices were known. */
  let waiting: { at: number; run: () => void }[] = [];

  function publish({ state, card }: RideReport): void {
    const answered = alerter.answered();
    store.set({
      ride: {
        ...state,
        status: alerter.ringing() ? 'alerting' : state.status,
        alertedStationIds: answered.length
          ? [...new Set([...state.alertedStationIds, ...answered])]
          : state.alertedStationIds,
      },
      card,
      alerts: alerter.list(),
      testPending: alerter.testPending(),
    });
  }

  function apply(choices: Choices, known: boolean): void {
    const { networkId } = choices.settings;
    if (networkId !== (map?.pack.network.id ?? null))
      map = networkId === null ? null : mapOf(shelf.load(networkId));
    store.set({ loaded: true, ...choices });
    waiting = waiting.filter(
      ({ at }) => clock.uptime() - at < CROSSING_KEEPS_MS
    );
    if (!known) return session.refresh();

    alerter.choose(choices, map);
    const next = goalsFor(choices, map, goals);
    if (next === goals) session.refresh();
    else {
      goals = next;
      armed = fencer.aim(next);
      session.aim(next);
    }
    waiting.splice(0).forEach(({ run }) => run());
  }

  /** A locked phone can refuse a read, so each report tries storage again. */
  function onceKnown(run: () => void): void {
    if (goals !== undefined) return run();
    waiting.push({ at: clock.uptime(), run });
    attempt(keeper.read);
  }

  async function checkObstacles(): Promise<void> {
    const before = store.get().obstacles;
    store.set({ obstacles: await ask(() => permissions.check(), before) });
    if (store.get().obstacles !== before) session.resubscribe();
  }

  async function recheck(): Promise<void> {
    await keeper.read();
    alerter.sweep();
    session.wake();
    // Second, because a failure to arm is itself an obstacle.
    await fencer.rearm();
    await checkObstacles();
  }

  const save = async (
    rule: Parameters<typeof keeper.change>[0]
  ): Promise<SaveResult> => {
    const result = await keeper.change(rule);
    await armed;
    return result;
  };

  const act =
    <Args extends unknown[]>(action: (...args: Args) => void) =>
    (...args: Args): void => {
      action(...args);
      session.refresh();
    };

  const ready = keeper
    .read()
    .then(() => armed)
    .then(checkObstacles);

  const gotNotification = act(alerter.gotNotification);
  attempt(() =>
    watcher.onEnter(id => onceKnown(() => session.cross(id, true)))
  );
  attempt(() =>
    watcher.onExit(id => onceKnown(() => session.cross(id, false)))
  );
  attempt(() =>
    notifier.onGotIt(id => {
      // Whatever storage says, Got it must stop what is ringing.
      if (goals === undefined) gotNotification(id);
      onceKnown(() => gotNotification(id));
    })
  );
  attempt(() =>
    clock.onTick(() => {
      if (store.get().loaded) session.tick();
    })
  );

  return {
    networks: shelf.networks,
    ready,
    getState: store.get,
    subscribe: store.subscribe,
    getMap: () => map,

    chooseNetwork: id =>
      save(choices => (isNetwork(id) ? withNetwork(choices, id) : 'failed')),
    addStation: (stationId, fields) =>
      save(choices =>
        map?.stations.has(stationId)
          ? withStation(choices, stationId, fields, clock.now())
          : 'failed'
      ),
    editStation: (id, fields) =>
      save(choices => withFields(choices, id, fields)),
    removeStation: id => save(choices => withoutStation(choices, id)),
    changeSettings: change => save(choices => withSettings(choices, change)),

    async requestPermission(step) {
      await ask(() => permissions.request(step), undefined);
      await recheck();
    },
    openSettings: obstacle =>
      ask(() => permissions.openSettings(obstacle), undefined),
    recheck,

    startRide: () => onceKnown(session.startRide),
    testAlert: act(alerter.test),
    gotIt: act(alerter.gotIt),
  };
}
