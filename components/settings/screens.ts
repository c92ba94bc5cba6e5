// One chunk on the web. These screens share the recovery code, which would otherwise move into the start-up script.
export { CorruptDataScreen } from '@/components/storage/CorruptDataScreen';
export { SettingsScreen } from './SettingsScreen';
