import { plural, t } from '@lingui/core/macro';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';

import { OverloadBadge } from '@/components/itinerary/OverloadBadge';
import { formatStopName } from '@/components/itinerary/stopText';
import { formatTripDay } from '@/components/legs/legText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Stepper } from '@/components/ui/Stepper';
import { radius, space } from '@/constants/theme';
import { useEngine } from '@/hooks/useEngine';
import { useFontScale } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';
import type { BaseRow } from '@/models/itinerary/itineraryRows';

import type { Annotations, EditorControls } from './editorTypes';

interface BaseItemProps {
  row: BaseRow;
  controls: EditorControls;
  annotations: Annotations | undefined;
}

const MAX_NIGHT_COUNT = 90;
const MIN_NAME_WIDTH = 140;
const ROUNDEL_SIZE = 16;

/** The top of a stay's card, or the whole card of a stop without nights. */
export function BaseItem({ row: { stay, date, overloadMinutes }, controls, annotations }: BaseItemProps) {
  const engine = useEngine();
  const theme = useTheme();
  const fontScale = useFontScale();
  const { base } = stay;
  const name = formatStopName(engine, base);
  const nightCount = stay.days.length;
  const source = annotations?.renderSource(base);
  const questions = annotations?.renderQuestions(controls, [base]);
  return (
    <Card style={[styles.card, nightCount > 0 && styles.aboveDays]}>
      <Row gap="xxs" align="flex-start">
        <Row isWrapping isFlexible style={styles.header}>
          <Row style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <View
              style={[styles.roundel, { borderColor: theme.ink }, nightCount > 0 && { backgroundColor: theme.ink }]}
            />
            <Column isFlexible>
              <Heading variant={nightCount > 0 ? 'heading' : 'bodyStrong'}>{name}</Heading>
              {nightCount === 0 && (
                <AppText variant="small" isMuted>
                  {formatTripDay(controls.itinerary, date)}
                </AppText>
              )}
            </Column>
          </Row>
          {(nightCount > 0 || engine.isTown(base)) && (
            <Stepper
              decreaseLabel={t`Fewer nights at ${name}`}
              increaseLabel={t`More nights at ${name}`}
              value={nightCount}
              valueLabel={plural(nightCount, { one: '# night', other: '# nights' })}
              min={0}
              max={MAX_NIGHT_COUNT}
              onChange={(count) =>
                controls.applyEdit({ kind: count > nightCount ? 'add_night' : 'remove_night', stop: base })
              }
            />
          )}
        </Row>
        <IconButton
          icon={EllipsisVertical}
          label={t`Options for ${name}`}
          onPress={() => controls.openStopMenu(base)}
        />
      </Row>
      {(source || questions || overloadMinutes !== null) && (
        <Column gap="sm" style={styles.notes}>
          {source}
          {overloadMinutes !== null && <OverloadBadge travelMinutes={overloadMinutes} />}
          {questions}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingLeft: space.md, paddingVertical: space.sm },
  aboveDays: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { alignSelf: 'center', rowGap: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  roundel: { width: ROUNDEL_SIZE, height: ROUNDEL_SIZE, borderWidth: 3, borderRadius: radius.pill },
  notes: { paddingTop: space.xs, paddingRight: space.md },
});
