import type { Fix, Verdict, VerdictNotice, VerdictTerms } from './types';
import { findCheapestFix } from './windows';

/** Lists what is wrong with the pass's start and length. `windows` has each length at its best start. */
export function listWindowNotices(
  windows: readonly Fix[],
  verdict: Verdict,
  spanDays: number,
  { passDays }: VerdictTerms,
): VerdictNotice[] {
  const getGainYen = (fix: Fix) => verdict.withPassYen - fix.verdict.withPassYen;
  const sameLength = windows.find(({ settings }) => settings.passDays === passDays)!;
  const beatsSameLength = (fix: Fix) => getGainYen(fix) > getGainYen(sameLength);
  const notices: VerdictNotice[] = [];

  const { outcome } = sameLength.verdict;
  if (getGainYen(sameLength) > 0 && (outcome === 'buy' || outcome !== verdict.outcome)) {
    notices.push({ kind: 'better_start', fix: sameLength });
  }

  // A pass that neither lasts the trip nor comes close to paying is not worth naming.
  const shorter = findCheapestFix(
    windows.filter(
      (fix) =>
        fix.settings.passDays < passDays && (spanDays <= fix.settings.passDays || fix.verdict.outcome !== 'dont_buy'),
    ),
  );
  if (shorter && beatsSameLength(shorter)) {
    notices.push({ kind: 'shorter_pass', gainYen: getGainYen(shorter), fix: shorter });
  }

  if (spanDays > passDays) {
    const fix = findCheapestFix(windows.filter(({ settings }) => settings.passDays > passDays));
    const longerPass = fix
      ? { fix, gainYen: getGainYen(fix), isAdvised: beatsSameLength(fix) && fix.verdict.savingYen > 0 }
      : null;
    notices.push({ kind: 'longer_than_pass', spanDays, passDays, longerPass });
  }
  return notices;
}
