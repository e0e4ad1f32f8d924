// The notifications that a walk's state calls for.
import type { TFunction } from 'i18next';
import { isWaitingForCallEnd } from '../domain/checkIn';
import { isAlarmAwaitingResponse } from '../domain/escalation';
import type { CallCapability } from '../domain/phoneSetup';
import type { WalkState } from '../domain/walkState';
import { describeCheckInReason, describeEscalation, describeTimeout } from '../i18n/checkInText';
import type { BackgroundTaskText } from '../ports/BackgroundTask';
import type { NotificationAction, NotificationId, NotificationText } from '../ports/Notifier';
import { getCallCapability, type PhoneSetup } from './PhoneSetupService';
import type { Profile } from './ProfileService';

export interface WalkNotification {
  id: NotificationId;
  text: NotificationText;
}

/** Returns the one notification to show for `walk`, or null for none. */
export function getWalkNotification(
  t: TFunction,
  walk: WalkState,
  { contact, settings }: Profile,
  setup: PhoneSetup,
): WalkNotification | null {
  const contactName = contact?.name ?? null;
  const capability = getCallCapability(setup);
  // In the foreground the screen shows the same, and a heads-up notification would cover it.
  const alarmUrgency = setup.isInForeground ? 'status' : 'alarm';

  if (walk.countdown && walk.lastCheckIn) {
    const reason = describeCheckInReason(t, walk.lastCheckIn.reason, settings.sensitivity);
    const consequence = describeTimeout(t, contactName, capability, isWaitingForCallEnd(walk));
    const actions = listActions(t, contactName, capability);
    const text = createText(
      t,
      alarmUrgency,
      t('checkIn.title'),
      `${reason}. ${consequence}`,
      actions,
    );
    return { id: 'check_in', text };
  }
  if (walk.escalation) {
    const { title, detail } = describeEscalation(t, walk.escalation, contactName);
    const hasFailed = walk.escalation.report?.result === 'failed';
    const quietUrgency = hasFailed ? 'warning' : 'status';
    // Until the call is reported the notification is quiet, so that it cannot cover the call screen.
    const urgency = isAlarmAwaitingResponse(walk) ? alarmUrgency : quietUrgency;
    const actions = listActions(t, contactName, capability);
    const text = createText(t, urgency, title, detail, actions);
    return { id: 'escalation', text };
  }
  if (walk.ending?.cause === 'arrival') {
    const text = createText(t, 'status', t('summary.title.arrival'), t('notification.arrivalBody'));
    return { id: 'arrival', text };
  }
  return null;
}

export function getWatchdogText(t: TFunction): NotificationText {
  return createText(t, 'warning', t('notification.stoppedTitle'), t('notification.stoppedBody'));
}

export function getBackgroundTaskText(
  t: TFunction,
  pauseMinutes: number | null,
): BackgroundTaskText {
  const title = t('notification.walkInProgress');
  if (pauseMinutes === null) return { title, body: t('walk.checkInsOn') };

  return { title, body: t('notification.pausedBody', { minutes: pauseMinutes }) };
}

function listActions(
  t: TFunction,
  contactName: string | null,
  capability: CallCapability,
): NotificationAction[] {
  const opensApp = capability !== 'automatic';
  const contactActions: NotificationAction[] = contactName
    ? [{ id: 'call_contact', label: t('checkIn.callContact'), opensApp }]
    : [];
  return [
    { id: 'confirm_ok', label: t('checkIn.confirmOk'), opensApp: false },
    ...contactActions,
    { id: 'open_emergency_sheet', label: t('emergency.call'), opensApp: true },
  ];
}

function createText(
  t: TFunction,
  urgency: NotificationText['urgency'],
  title: string,
  body: string,
  actions: NotificationAction[] = [],
): NotificationText {
  return { title, body, urgency, actions, channelName: t(`notification.channel.${urgency}`) };
}
