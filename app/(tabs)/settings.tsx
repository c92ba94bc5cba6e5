import { SettingsScreen } from '@/components/settings/lazyScreens';
import { SavedDataGuard } from '@/components/storage/SavedDataGuard';

export default function SettingsRoute() {
  return (
    <SavedDataGuard isRoot>
      <SettingsScreen />
    </SavedDataGuard>
  );
}
