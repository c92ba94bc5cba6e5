import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { describeRideNotice } from '@/components/segments/rideNoticeText';
import { LineSwatch } from '@/components/stations/LineSwatch';
import { SignName } from '@/components/stations/SignName';
import { StationRoundel } from '@/components/stations/StationRoundel';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import type { Seat } from '@/constants/tripOptions';
import type { ServiceMode } from '@/models/content/schemas/network';
import type { RideInstruction } from '@/models/guidance/types';
import type { StepStop } from '@/models/segments/types';
import { type BilingualName, getLocalName, i18n } from '@/utils/i18n';
import { SOURCE_LOCALE } from '@/utils/languages';
import { joinSentences } from '@/utils/sentences';
import { formatMinutes } from '@/utils/text';

export const STEP_ICON_SIZE = 22;
const TRACK_WIDTH = 8;

/** The modes on which a traveller would wonder whether to book. */
const BOOKABLE_MODES: readonly ServiceMode[] = ['highway_bus', 'airport_bus', 'ferry', 'boat'];

function formatBoardingLabel(mode: ServiceMode): string {
  switch (mode) {
    case 'rail':
      return t`Board at`;
    case 'tram':
      return t`Board at the tram stop`;
    case 'local_bus':
      return t`Board at the bus stop`;
    case 'highway_bus':
      return t`Board at the highway bus stop or terminal`;
    case 'airport_bus':
      return t`Board at the airport bus stop`;
    case 'ferry':
    case 'boat':
      return t`Board at the pier`;
    case 'funicular':
      return t`Board at the cable car station`;
    case 'ropeway':
      return t`Board at the ropeway station`;
  }
}

function formatSeatAdvice(seat: Seat): string {
  return { unreserved: t`Unreserved cars only`, reserved: t`Reserved seat`, green: t`Green Car` }[seat];
}

function formatDetails({ ride, line, operator, seat, frequency, nameEn, nameJa }: RideInstruction): string {
  const isNamedAfterOperator = operator.nameEn.startsWith(nameEn) || operator.nameJa === nameJa;
  const duration = formatMinutes(Math.max(1, ride.minutes));
  const runsPerDay = frequency?.kind === 'daily' ? frequency.runsPerDay : 0;
  const details = [
    !isNamedAfterOperator && getLocalName(operator),
    !nameEn.includes(line.nameEn) && getLocalName(line),
    seat && formatSeatAdvice(seat),
    t`about ${duration}`,
    frequency?.kind === 'frequent' && t`runs several times an hour`,
    runsPerDay > 0 && plural(runsPerDay, { one: 'runs once a day', other: 'runs about # times a day' }),
    BOOKABLE_MODES.includes(ride.service.mode) && ride.service.reservation === 'none' && t`no booking needed`,
  ];
  return details.filter(Boolean).join(' · ');
}

function formatNotices({ notices, outsideChange }: RideInstruction): string {
  return joinSentences(
    outsideChange === 'tap' &&
      t`If the signs for this change lead out through the gates, tap out and in again within 60 minutes.`,
    outsideChange === 'orange_gate' &&
      t`If the signs for this change lead out through the gates, use an orange gate, which gives your ticket back, and go in again within 60 minutes.`,
    ...notices.map(describeRideNotice),
  );
}

/** Adds the romanised name that departure boards show, unless the local name contains it. */
function formatNameWithSign(service: BilingualName): string {
  const name = getLocalName(service);
  const signName = service.nameEn.toUpperCase();
  return name.toUpperCase().includes(signName) ? name : t`${name} (${signName})`;
}

export function ExcludedServicesNotice({ excludedServices }: Pick<RideInstruction, 'excludedServices'>) {
  const services = excludedServices.map(formatNameWithSign).reduce((first, second) => t`${first} or ${second}`);
  return (
    <Notice
      tone="caution"
      title={t`Don’t board the ${services}`}
      message={t`Your pass alone is not valid on it. You may be charged the full fare.`}
    />
  );
}

/** As the departure boards show it, which is in English whatever the reader's language. */
function formatEnglishSign({ nameEn, towards }: RideInstruction): string {
  return `${nameEn} for ${towards.nameEn}`;
}

function StopName({ label, stop, color }: { label: string; stop: StepStop; color: string }) {
  return (
    <Column accessible>
      <AppText variant="small" isMuted>
        {label}
      </AppText>
      <Row isWrapping style={styles.names}>
        <AppText variant="heading">{getLocalName(stop)}</AppText>
        {stop.number !== null && <StationRoundel number={stop.number} color={color} />}
      </Row>
      <SignName name={stop} variant="body" />
    </Column>
  );
}

export function RideRow({ instruction }: { instruction: RideInstruction }) {
  const { ride, from, to, line, excludedServices, staysOnBoard } = instruction;
  const service = getLocalName(instruction);
  const direction = getLocalName(instruction.towards);
  const notices = formatNotices(instruction);
  return (
    <Row gap="md" align="stretch" style={styles.row}>
      <LineSwatch color={line.color} style={styles.track} />
      <Column gap="md" isFlexible>
        {!ride.isThrough && <StopName label={formatBoardingLabel(ride.service.mode)} stop={from} color={line.color} />}
        <Column accessible>
          <AppText variant="bodyStrong">{t`${service} towards ${direction}`}</AppText>
          <AppText isJapanese isMuted>{`${instruction.nameJa} ${instruction.towards.nameJa}方面`}</AppText>
          {i18n.locale !== SOURCE_LOCALE && (
            <AppText isMuted locale={SOURCE_LOCALE}>
              {formatEnglishSign(instruction)}
            </AppText>
          )}
          <AppText variant="caption" isMuted>
            {formatDetails(instruction)}
          </AppText>
        </Column>
        {excludedServices.length > 0 && <ExcludedServicesNotice excludedServices={excludedServices} />}
        {notices ? <Notice message={notices} /> : null}
        <StopName label={staysOnBoard ? t`Stay on board at` : t`Get off at`} stop={to} color={line.color} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.lg },
  names: { rowGap: 0 },
  track: { width: TRACK_WIDTH, marginHorizontal: (STEP_ICON_SIZE - TRACK_WIDTH) / 2 },
});
