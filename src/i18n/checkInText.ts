// The sentences about a check-in and a call that screens and notifications share.
import type { TFunction } from 'i18next';
import type { CallCapability } from '../domain/phoneSetup';
import type { CheckInReason, Sensitivity } from '../domain/records';
import { MINUTE_MS, PROGRESS_TIMEOUT_MS, STATIONARY_WINDOW_MS } from '../domain/thresholds';
import type { Escalation } from '../domain/walkState';
import { formatTimeOfDay } from '../helpers/format';

export function describeCheckInReason(
  t: TFunction,
  reason: CheckInReason,
  sensitivity: Sensitivity,
): string {
  const durationsMs = reason === 'stationary' ? STATIONARY_WINDOW_MS : PROGRESS_TIMEOUT_MS;
  return t(`checkIn.reason.${reason}`, { minutes: durationsMs[sensitivity] / MINUTE_MS });
}

/** Says what happens when the countdown reaches zero, and claims no call that cannot be placed. */
export function describeTimeout(
  t: TFunction,
  contactName: string | null,
  capability: CallCapability,
  isWaitingForCallEnd: boolean,
): string {
  if (contactName === null) return t('checkIn.timeout.noContact');
  const consequence = t(`checkIn.timeout.${capability}`, { name: contactName });
  if (!isWaitingForCallEnd) return consequence;
  return capability === 'automatic'
    ? t('checkIn.timeout.waitingForCallEnd', { name: contactName })
    : `${t('checkIn.timeout.waitingWithoutCall')} ${consequence}`;
}

export function describeEscalation(
  t: TFunction,
  { target, report, startedAtWallMs }: Escalation,
  contactName: string | null,
): { title: string; detail: string } {
  const time = formatTimeOfDay(startedAtWallMs);
  const name = contactName ?? t('contact.genericName');

  if (target === 'none') {
    return {
      title: t('escalation.noContactTitle', { time }),
      detail: t('escalation.noContactDetail'),
    };
  }
  if (target === 'emergency') {
    return report?.result === 'failed'
      ? { title: t('escalation.emergencyFailedTitle'), detail: t('emergency.dialerFailed') }
      : {
          title: t('escalation.emergencyTitle', { time }),
          detail: t('escalation.emergencyDetail'),
        };
  }
  if (!report) return { title: t('checkIn.title'), detail: t('escalation.recording') };
  if (!report.failureReason) {
    return {
      title: t('escalation.placedTitle', { name, time }),
      detail: t('escalation.placedDetail'),
    };
  }
  const titleKey = report.result === 'failed' ? 'escalation.failedTitle' : 'escalation.dialerTitle';
  return { title: t(titleKey, { name, time }), detail: t(`call.failure.${report.failureReason}`) };
}
