import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { useEngine } from '@/hooks/useEngine';
import type { LastStretch } from '@/models/content/search/types';
import { getLocalName } from '@/utils/i18n';

interface LastStretchNoticeProps {
  /** One end of a leg. */
  stationId: string | null | undefined;
  placeId: string | undefined;
  /** When given, the notice offers "Enter the fare myself". */
  onEnterFare?: () => void;
}

/** The sentence holds for both directions of travel. */
export function describeLastStretch(lastStretch: LastStretch): string {
  const station = getLocalName(lastStretch.station);
  const place = getLocalName(lastStretch.place);
  switch (lastStretch.mode) {
    case 'bus':
      return t`The bus between ${station} and ${place} is not in the fare.`;
    case 'ferry':
      return t`The ferry between ${station} and ${place} is not in the fare.`;
    case 'ropeway':
      return t`The cable car or ropeway between ${station} and ${place} is not in the fare.`;
    case 'train':
      return t`The local train between ${station} and ${place} is not in the fare.`;
    case 'flight':
      return t`The flight between ${station} and ${place} is not in the fare.`;
  }
}

/** Says that the fare stops short of the chosen place. Renders nothing when the traveller can walk the rest. */
export function LastStretchNotice({ stationId, placeId, onEnterFare }: LastStretchNoticeProps) {
  const { findLastStretch } = useEngine();
  const lastStretch = stationId ? findLastStretch({ stationId, placeId }) : null;
  if (!lastStretch) return null;
  return (
    <Notice
      tone="caution"
      message={describeLastStretch(lastStretch)}
      action={onEnterFare && { label: t`Enter the fare myself`, onPress: onEnterFare }}
    />
  );
}
