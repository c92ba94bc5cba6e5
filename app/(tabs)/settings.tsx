import { createLazyScreen } from '@/components/navigation/createLazyScreen';
import { SavedDataGuard } from '@/components/storage/SavedDataGuard';

const SettingsScreen = createLazyScreen('SettingsScreen');

export default function SettingsRoute() {
  return (
    <SavedDataGuard isRoot>
      <SettingsScreen />
    </SavedDataGuard>
  );
}
