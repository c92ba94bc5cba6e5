import * as fc from 'fast-check';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { readDamagedCopies, resetSavedData } from '@/models/store/damagedData';
import { stepToggled } from '@/models/store/guideProgressSlice';
import { openStore } from '@/models/store/openStore';
import { parseSavedData } from '@/models/store/savedDataFormat';
import { starToggled } from '@/models/store/starredPhrasesSlice';
import { createTripActions } from '@/models/store/tripActions';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { createTestServices } from '@/test/support/testServices';
import { addIsoDays } from '@/utils/dates';

const services = createTestServices();
const getDate = (seed: number) => addIsoDays('2027-02-05', seed % 5);

const EDITS = {
  createTrip: ({ actions }) => actions.createTrip(buildTrip(), [buildOwnFareLeg(), buildOwnFareLeg()]),
  updateTrip: ({ actions, tripId, seed }) => actions.updateTrip(tripId, { startDate: getDate(seed) }),
  duplicateTrip: ({ actions, tripId }) => actions.duplicateTrip(tripId),
  deleteTrip: ({ actions, tripId }) => actions.deleteTrip(tripId),
  addLegs: ({ actions, tripId, seed }) => actions.addLegs(tripId, [buildOwnFareLeg({ date: getDate(seed) })]),
  editTrip: ({ actions, tripId, seed }) =>
    actions.editTrip(tripId, ({ legs }) => ({ legs: legs.map((leg) => ({ ...leg, fareYen: seed })) })),
  moveLeg: ({ actions, legId, seed }) => actions.moveLeg(legId, seed % 4),
  deleteLeg: ({ actions, legId }) => actions.deleteLeg(legId),
  toggleStep: ({ store, seed }) => store.dispatch(stepToggled({ guideId: 'guide', stepIndex: seed % 3 })),
};

/**
 * Simulates two tabs on one faulty storage. Every edit also stars a unique marker, so a lost edit is a marker that a
 * tab once reported as saved and that no stored value contains.
 */
function createSimulation() {
  const disk = createMemoryStorage();
  const tabs = [];
  const savedMarkers = new Set<string>();
  let fault = 'none';
  let markerCount = 0;

  function createTabStorage(tab) {
    async function runOperation(failingFault: string, operation) {
      // Only reads are delayed: browsers run a write synchronously after the read that checks for a conflict.
      if (fault === 'slow' && failingFault === 'unreadable') await new Promise((resolve) => setTimeout(resolve, 6000));
      if (tab.isClosed || fault === failingFault) throw new Error(`Storage fault: ${fault}`);
      return operation();
    }
    return {
      getItem: (key) => runOperation('unreadable', () => disk.getItem(key)),
      setItem: (key, value) => runOperation('full', () => disk.setItem(key, value)),
      removeItem: disk.removeItem,
    };
  }

  function recordSavedState(session) {
    if (session.getSaveStatus() !== 'saved') return;
    for (const marker of session.store.getState().savedData.starredPhraseIds) savedMarkers.add(marker);
  }

  function changeStoredText(change: (text: string) => string) {
    if (disk.items.has(SAVED_DATA_KEY)) disk.items.set(SAVED_DATA_KEY, change(disk.items.get(SAVED_DATA_KEY)));
  }

  const commands = {
    /** Terminates the tab without a flush, then launches it. Damaged data is reset. */
    restart({ tabIndex }) {
      if (tabs[tabIndex]) tabs[tabIndex].isClosed = true;
      const tab = (tabs[tabIndex] = { isClosed: false, session: null });
      const storage = createTabStorage(tab);
      void openStore(storage).then(async (result) => {
        if (result.kind === 'corrupt') await resetSavedData(storage, result.text, { keepsCopy: true }).catch(() => {});
        if (result.kind !== 'ready') return;
        tab.session = result;
        result.subscribeToSaveStatus(() => recordSavedState(result));
      });
    },
    edit({ tabIndex, editName, seed }) {
      const store = tabs[tabIndex].session?.store;
      if (!store) return;
      const { trips, legsByTripId } = store.getState().savedData;
      const legs = Object.values(legsByTripId).flat();
      const targets = { tripId: trips[seed % trips.length]?.id, legId: legs[seed % legs.length]?.id };
      EDITS[editName]({ store, actions: createTripActions(store, services), seed, ...targets });
      store.dispatch(starToggled(`<marker ${markerCount++}>`));
    },
    retry: ({ tabIndex }) => tabs[tabIndex].session?.saveEdits(),
    reload: ({ tabIndex, seed }) => tabs[tabIndex].session?.reloadSavedData({ discardsUnsavedEdits: seed % 2 === 0 }),
    setFault: (step) => (fault = step.fault),
    corruptData: () => changeStoredText((text) => text.slice(0, -1)),
    upgradeFormat: () => changeStoredText((text) => text.replace(/"formatVersion":\d+,/, '"formatVersion":999,')),
  };

  function listLostMarkers() {
    const storedText = [...disk.items.values()].join();
    return [...savedMarkers].filter((marker) => !storedText.includes(marker));
  }

  return { disk, tabs, commands, savedMarkers, listLostMarkers };
}

function buildStepsArbitrary(commandWeights: Record<string, number>, tabCount: number) {
  const commands = Object.entries(commandWeights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }));
  const step = fc.record({
    command: fc.oneof(...commands),
    tabIndex: fc.nat(tabCount - 1),
    editName: fc.constantFrom(...Object.keys(EDITS)),
    fault: fc.constantFrom('none', 'none', 'unreadable', 'slow', 'full'),
    seed: fc.nat(1000),
    elapsedMs: fc.constantFrom(null, 10, 10, 7000),
  });
  return fc.array(step, { minLength: 20, maxLength: 60 });
}

async function runSteps(steps, checkInvariant = (_simulation) => {}) {
  const simulation = createSimulation();
  for (const tabIndex of [0, 1]) simulation.commands.restart({ tabIndex });
  await jest.runAllTimersAsync();
  for (const step of steps) {
    simulation.commands[step.command](step);
    // Null runs the pending promises but no timer, so the next step precedes redux-persist's write.
    await (step.elapsedMs === null ? new Promise(setImmediate) : jest.advanceTimersByTimeAsync(step.elapsedMs));
    checkInvariant(simulation);
  }
  await jest.runAllTimersAsync();
  checkInvariant(simulation);
  return simulation;
}

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

test('no edit reported as saved is lost under random edits, restarts and faults in two tabs', async () => {
  const weights = { edit: 40, restart: 12, retry: 6, reload: 16, setFault: 12, corruptData: 3, upgradeFormat: 1 };
  let savedEditCount = 0;
  await fc.assert(
    fc.asyncProperty(buildStepsArbitrary(weights, 2), async (steps) => {
      const { savedMarkers } = await runSteps(steps, ({ listLostMarkers }) => expect(listLostMarkers()).toEqual([]));
      savedEditCount += savedMarkers.size;
    }),
    { seed: 1, numRuns: 150 },
  );
  expect(savedEditCount).toBeGreaterThan(500);
});

test('once faults end, a retry stores exactly the state that one tab shows', async () => {
  await fc.assert(
    fc.asyncProperty(buildStepsArbitrary({ edit: 6, setFault: 2, retry: 1 }, 1), async (steps) => {
      const { disk, tabs } = await runSteps([
        ...steps,
        { command: 'setFault', fault: 'none', elapsedMs: null },
        { command: 'retry', tabIndex: 0, elapsedMs: null },
      ]);
      const { savedData } = tabs[0].session.store.getState();
      expect(parseSavedData(disk.items.get(SAVED_DATA_KEY))).toEqual({ kind: 'parsed', savedData });
      expect(await readDamagedCopies(disk)).toEqual([]);
    }),
    { seed: 2, numRuns: 40 },
  );
});
