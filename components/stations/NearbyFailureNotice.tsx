import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Notice } from '@/components/ui/Notice';
import type { NearbyFailure } from '@/hooks/useNearbyStations';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';

import { formatDistance } from './formatDistance';

function DeniedNotice() {
  const { openSettings } = useServices().location;
  const showToast = useShowToast();
  const instructions = openSettings
    ? 'allow location for Tabifare in your phone’s settings.'
    : 'allow Location in your browser’s settings for this site (the icon beside the address), then reload the page.';
  const reportFailure = () => showToast('Settings did not open. Open them from your home screen.');
  return (
    <Notice
      icon={MapPinOff}
      title="Tabifare can’t see your location"
      message={`Search for your station by name, or ${instructions}`}
      action={
        openSettings ? { label: 'Open settings', onPress: () => void openSettings().catch(reportFailure) } : undefined
      }
    />
  );
}

export function NearbyFailureNotice({ failure, onRetry }: { failure: NearbyFailure; onRetry: () => void }) {
  const retryAction = { label: 'Try again', onPress: onRetry };
  switch (failure.kind) {
    case 'denied':
      return <DeniedNotice />;
    case 'services_off':
      return (
        <Notice
          tone="caution"
          title="Location is switched off"
          message="Switch it on in your device’s settings, or search for your station by name."
          action={retryAction}
        />
      );
    case 'timeout':
      return (
        <Notice
          tone="caution"
          title="Finding your location is taking too long"
          message="This is common underground and indoors. Try again outside, or search for your station by name."
          action={retryAction}
        />
      );
    case 'too_far': {
      const { station, distanceKm } = failure.nearest;
      return (
        <Notice
          title="No covered station is near you"
          message={`The nearest is ${station.nameEn}, ${formatDistance(distanceKm)} away. Search for a station by name instead.`}
        />
      );
    }
  }
}
