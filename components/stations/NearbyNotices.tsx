import { t } from '@lingui/core/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Notice } from '@/components/ui/Notice';
import type { NearbyFailure } from '@/hooks/useNearbyStations';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { getLocalName } from '@/utils/i18n';

import { formatDistance, formatMaxDistance } from './formatDistance';

/** Returns a notice's action that opens the system settings, or undefined on a platform that cannot. */
function useOpenSettingsAction() {
  const { openSettings } = useServices().location;
  const showToast = useShowToast();
  if (!openSettings) return undefined;
  const reportFailure = () => showToast(t`Settings did not open. Open them from your home screen.`);
  return { label: t`Open settings`, onPress: () => void openSettings().catch(reportFailure) };
}

function DeniedNotice() {
  const action = useOpenSettingsAction();
  const message = action
    ? t`Search for your station by name, or allow location for Tabifare in your phone’s settings.`
    : t`Search for your station by name, or allow Location in your browser’s settings for this site (the icon beside the address), then reload the page.`;
  return <Notice icon={MapPinOff} title={t`Tabifare can’t see your location`} message={message} action={action} />;
}

export function ApproximatePositionNotice({ uncertaintyKm }: { uncertaintyKm: number }) {
  const distance = formatMaxDistance(uncertaintyKm);
  return (
    <Notice
      tone="caution"
      title={t`Your location is approximate`}
      message={t`It may be ${distance} out, so your station may not be first, or listed at all. Check that precise location is on, or search by name.`}
      action={useOpenSettingsAction()}
    />
  );
}

export function NearbyFailureNotice({ failure, onRetry }: { failure: NearbyFailure; onRetry: () => void }) {
  const retryAction = { label: t`Try again`, onPress: onRetry };
  switch (failure.kind) {
    case 'denied':
      return <DeniedNotice />;
    case 'services_off':
      return (
        <Notice
          tone="caution"
          title={t`Location is switched off`}
          message={t`Switch it on in your device’s settings, or search for your station by name.`}
          action={retryAction}
        />
      );
    case 'timeout':
      return (
        <Notice
          tone="caution"
          title={t`Finding your location is taking too long`}
          message={t`This is common underground and indoors. Try again outside, or search for your station by name.`}
          action={retryAction}
        />
      );
    case 'too_far': {
      const stationName = getLocalName(failure.nearest.station);
      const distance = formatDistance(Math.round(failure.nearest.distanceKm));
      return (
        <Notice
          title={t`No covered station is near you`}
          message={t`The nearest is ${stationName}, about ${distance} away. Search for a station by name instead.`}
        />
      );
    }
  }
}
