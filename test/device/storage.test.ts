import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { SAVED_DATA_KEY } from '@/constants/storageKeys';
import { openStore } from '@/models/store/openStore';
import { createAndroidStorageModule, createIosStorageModule } from '@/test/support/nativeAsyncStorage';
import { buildOwnFareLeg, buildTrip } from '@/test/support/savedData';
import { fillStore, openTestStore } from '@/test/support/testStore';
import { createStorage } from '@/utils/device/storage';

let mockNativeModule;

// The library's JavaScript is real. It looks up its native module when it is imported.
jest.mock('@react-native-async-storage/async-storage', () => {
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = {
    multiGet: (...parameters) => mockNativeModule.multiGet(...parameters),
    multiSet: (...parameters) => mockNativeModule.multiSet(...parameters),
    multiRemove: (...parameters) => mockNativeModule.multiRemove(...parameters),
  };
  return jest.requireActual('@react-native-async-storage/async-storage');
});
jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));

const listNames = (session) => session.getSavedData().trips.map(({ name }) => name);

/** Starts a new process, and returns its adapter. */
function launchApp() {
  mockNativeModule.relaunch();
  return createStorage();
}

async function addTrip(session, name: string) {
  // Five legs make the value too long for the iOS manifest.
  session.actions.createTrip(buildTrip({ name }), Array(5).fill(buildOwnFareLeg()));
  await session.saveEdits();
}

async function installApp() {
  mockNativeModule = Platform.OS === 'ios' ? createIosStorageModule() : createAndroidStorageModule();
  await addTrip(await openTestStore(launchApp()), 'Spring');
}

/** Launches while the disk is unreadable, then ends the fault. */
async function launchWithFailedRead() {
  const storage = launchApp();
  mockNativeModule.faults.isUnreadable = true;
  const result = await openStore(storage);
  mockNativeModule.faults.isUnreadable = false;
  return { storage, result };
}

jest.useFakeTimers();

beforeEach(async () => {
  jest.clearAllMocks();
  await installApp();
});

test('a trip survives a relaunch', async () => {
  expect(listNames(await openTestStore(launchApp()))).toEqual(['Spring']);
});

test('a full store survives a relaunch', async () => {
  const session = await openTestStore(launchApp());
  fillStore(session);
  await session.saveEdits();
  expect(listNames(await openTestStore(launchApp()))).toEqual(listNames(session));
});

describe('after a failed read', () => {
  test('the data is reported as unreadable', async () => {
    expect((await launchWithFailedRead()).result).toEqual({ kind: 'unreadable' });
  });

  test('another key cannot be written, and a relaunch finds the trips', async () => {
    const { storage } = await launchWithFailedRead();
    await expect(storage.setItem('other-key', 'value')).rejects.toThrow('cannot be written');
    expect(listNames(await openTestStore(launchApp()))).toEqual(['Spring']);
  });

  if (Platform.OS === 'ios') {
    test('the library itself reads null', async () => {
      await launchWithFailedRead();
      expect(await AsyncStorage.getItem(SAVED_DATA_KEY)).toBeNull();
    });

    test('a retry is not taken for a new install', async () => {
      const { storage } = await launchWithFailedRead();
      expect(await openStore(storage)).toEqual({ kind: 'unreadable' });
    });

    test('a retry restarts the app', async () => {
      await openStore((await launchWithFailedRead()).storage);
      expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    });
  } else {
    test('a retry opens the trips, and edits are saved again', async () => {
      await addTrip(await openTestStore((await launchWithFailedRead()).storage), 'Summer');
      expect(listNames(await openTestStore(launchApp()))).toEqual(['Summer', 'Spring']);
    });
  }
});

describe('with full storage', () => {
  async function addTripWhileFull() {
    const storage = launchApp();
    const session = await openTestStore(storage);
    mockNativeModule.faults.isFull = true;
    await addTrip(session, 'Summer');
    mockNativeModule.faults.isFull = false;
    return { storage, session };
  }

  test('the edit is reported as not saved, and the earlier trips stay', async () => {
    const { session } = await addTripWhileFull();
    expect([session.getSaveStatus(), listNames(await openTestStore(launchApp()))]).toEqual(['failed', ['Spring']]);
  });

  test('a read returns what is on the disk', async () => {
    const { storage } = await addTripWhileFull();
    expect(await storage.getItem(SAVED_DATA_KEY)).not.toContain('Summer');
  });

  test('a retry stores the edit once there is space', async () => {
    await (await addTripWhileFull()).session.saveEdits();
    expect(listNames(await openTestStore(launchApp()))).toEqual(['Summer', 'Spring']);
  });
});

test('no trip reported as saved is lost under random faults, retries and relaunches', async () => {
  const command = fc.constantFrom('edit', 'edit', 'retry', 'relaunch', 'writeOtherKey');
  const step = fc.record({ command, isUnreadable: fc.boolean(), isFull: fc.boolean() });

  async function runSteps(steps) {
    await installApp();
    const savedNames = new Set(['Spring']);
    let storage = launchApp();
    let session = null;
    for (const [index, { command, ...faults }] of steps.entries()) {
      Object.assign(mockNativeModule.faults, faults);
      if (command === 'relaunch') [storage, session] = [launchApp(), null];
      session ??= await openTestStore(storage).catch(() => null);
      if (command === 'writeOtherKey') await storage.setItem('other-key', 'value').catch(() => {});
      if (command === 'edit' && session) await addTrip(session, `Trip ${index}`);
      if (command === 'retry') await session?.saveEdits();
      if (session?.getSaveStatus() === 'saved') listNames(session).forEach((name) => savedNames.add(name));
    }
    Object.assign(mockNativeModule.faults, { isUnreadable: false, isFull: false });
    expect(new Set(listNames(await openTestStore(launchApp())))).toEqual(savedNames);
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 20 }), runSteps), {
    seed: 3,
    numRuns: 60,
  });
});
