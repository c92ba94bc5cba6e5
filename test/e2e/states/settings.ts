import { SAMPLE_DATA } from '../support/sampleData';
import type { ScreenState } from '../support/screenState';
import { renameTrip, setStorageFault } from '../support/storageFaults';
import { pickBackup } from '../support/tripScreens';
import { openApp } from '../support/warmTest';

// prettier-ignore
export const SETTINGS_STATES: ScreenState[] = [
  { name: 'Settings', url: '/settings', text: 'Fare data' },
  { name: 'Language picker', url: '/settings', steps: [(page) => page.getByText('English').tap()], text: '한국어' },
  { name: 'Currency picker', url: '/settings', steps: ['My currency: Euro'], text: 'US dollar' },
  { name: 'Rate questioned', url: '/settings', steps: [(page) => page.getByLabel('Yen for 1 EUR').fill('0,0062'), 'Save currency'], text: 'the wrong way round' },
  { name: 'Import preview', url: '/settings', steps: [(page) => pickBackup(page, 'test/fixtures/backup-v1.json')], text: 'Add from this backup?' },
  { name: 'Import refused', url: '/settings', savedData: {}, steps: [(page) => pickBackup(page, 'assets/images/icon.png')], text: 'Nothing was imported' },
  { name: 'Data sources', url: '/sources', text: 'Check the price before you pay' },
  { name: 'Unknown link', url: '/not-found', text: 'There is no such page' },
  { name: 'Damaged data', url: '/', savedData: '{"trips":', text: 'Your saved data is damaged' },
  { name: 'Damaged data, recoverable', url: '/trips/family', savedData: { ...SAMPLE_DATA, guideProgress: { 'lost-ticket': [null] } }, text: 'Recover my data' },
  { name: 'Reset data', url: '/', savedData: '{"trips":', steps: ['Reset my data'], text: 'Reset your data?' },
  { name: 'Data from a newer version', url: '/', savedData: '{"formatVersion":999}', text: 'Update Tabifare' },
  { name: 'Unreadable storage', url: '/kit', steps: [(page) => setStorageFault(page, 'unreadable'), (page) => openApp(page, '/')], text: 'could not be opened' },
  { name: 'Full storage', url: '/', steps: [(page) => setStorageFault(page, 'full'), (page) => renameTrip(page, 'Spring', 'Summer')], text: 'Changes not saved' },
];
