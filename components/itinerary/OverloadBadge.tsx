import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '@/components/ui/Badge';

export function OverloadBadge({ travelMinutes }: { travelMinutes: number }) {
  const hourCount = Math.round(travelMinutes / 60);
  const label = hourCount > 0 ? t`Too much for one day: ${hourCount} h of travel` : t`Too much for one day`;
  return <Badge tone="caution" icon={TriangleAlert} label={label} />;
}
