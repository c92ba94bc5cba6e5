import { t } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '@/components/ui/Badge';

export function OverloadBadge({ travelMinutes }: { travelMinutes: number }) {
  const hourCount = Math.round(travelMinutes / 60);
  return <Badge tone="caution" icon={TriangleAlert} label={t`Too much for one day: ${hourCount} h of travel`} />;
}
