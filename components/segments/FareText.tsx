import { t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { HomeAmount } from '@/components/settings/HomeAmount';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { formatEstimateReason } from '@/components/wording/fareText';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { EstimateReason } from '@/models/tariff/types';
import { formatFare, formatYen } from '@/utils/money';

interface FareTextProps {
  yen: number;
  /** Shown beside `yen` when it differs. */
  icYen?: number | null;
  /** When non-empty, the fare reads "about ¥…" and is a button that shows these reasons. */
  estimateReasons: readonly EstimateReason[];
  /** Set inside another control, where the fare cannot be a button of its own. */
  isStatic?: boolean;
  variant?: TextVariant;
}

export function FareText({ yen, icYen, estimateReasons, isStatic, variant = 'heading' }: FareTextProps) {
  const theme = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEstimate = estimateReasons.length > 0;
  const hasReasonButton = isEstimate && !isStatic;
  const fare = formatFare(yen, isEstimate);
  const icFare = typeof icYen === 'number' && icYen !== yen ? formatYen(icYen) : null;

  const amounts = (
    <Row gap="xs" isWrapping style={[styles.bounded, styles.amounts]}>
      <AppText variant={variant}>{fare}</AppText>
      {icFare && <AppText variant="caption" isMuted>{t`(IC ${icFare})`}</AppText>}
      <HomeAmount yen={yen} />
      {hasReasonButton && <Icon glyph={Info} size={18} color={theme.accent} />}
    </Row>
  );
  if (!hasReasonButton) return amounts;

  return (
    <>
      <Touchable
        aria-label={t`${fare}. Why is this approximate?`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.bounded}
      >
        {amounts}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t`Why this fare is approximate`} onClose={() => setIsSheetOpen(false)}>
          {estimateReasons.map(formatEstimateReason).map((reason) => (
            <AppText key={reason}>{reason}</AppText>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bounded: { maxWidth: '100%' },
  amounts: { rowGap: 0 },
});
