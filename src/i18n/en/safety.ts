// English text for check-ins, calls, 112 and notifications.

export const SAFETY_TEXT = {
  emergency: {
    call: 'Call 112',
    cardTitle: 'Emergency call',
    cardDetail: 'You confirm before it dials',
    title: 'Call 112?',
    message: 'Your phone opens with 112 ready. Then tap its call button.',
    hold: 'Hold to call',
    holdHint: 'Activate twice to call, or hold for a second and a half.',
    confirm: 'Confirm the call to 112',
    dialerFailed: "The dialer didn't open. Dial 112 from your phone app.",
    positionTitle: 'Your position, to read aloud',
    positionDetail: 'Within {{accuracy}} m · {{age}} ago',
  },
  checkIn: {
    title: 'Are you okay?',
    confirmOk: "I'm okay",
    callContact: 'Call my contact',
    seconds_one: 'second',
    seconds_other: 'seconds',
    secondsLeft_one: '{{count}} second left',
    secondsLeft_other: '{{count}} seconds left',
    reason: {
      stationary: "You haven't moved for {{minutes}} minutes",
      not_approaching: "You haven't got closer for {{minutes}} minutes",
      no_gps: 'Your GPS signal is lost',
    },
    timeout: {
      automatic: "If you don't answer, we'll call {{name}}.",
      tap_required: "If you don't answer, an alarm sounds. Calling {{name}} needs a tap.",
      unavailable:
        "If you don't answer, an alarm sounds. Airplane mode stops the call to {{name}}.",
      waitingForCallEnd: "You're on a call. We'll wait for it to end before calling {{name}}.",
      waitingWithoutCall: "You're on a call. We'll wait for it to end.",
      noContact: "If you don't answer, nobody is called. An alarm sounds and the 112 button opens.",
    },
  },
  escalation: {
    placedTitle: 'Call to {{name}} started at {{time}}',
    placedDetail: "We can't tell if the call was answered.",
    dialerTitle: 'Dialer opened for {{name}} at {{time}}',
    failedTitle: '{{name}} was not called at {{time}}',
    noContactTitle: 'No answer at {{time}}',
    noContactDetail: 'Nobody was called, because you have no emergency contact.',
    emergencyTitle: 'You chose to call 112 at {{time}}',
    emergencyDetail:
      "The call starts when you tap the dialer's call button. If your phone is locked, unlock it or use its emergency button.",
    emergencyFailedTitle: '112 was not called',
    recording: 'Your walk is still recording.',
    callAgain: 'Call again',
  },
  call: {
    notPlaced: 'No call was placed. {{reason}}',
    failure: {
      tap_required: 'On iPhone, a call only starts with your tap.',
      permission_denied: "Tuvera isn't allowed to make calls.",
      airplane_mode: 'Airplane mode was on.',
      system_error: "Your phone couldn't start the call.",
    },
    result: {
      call_placed: 'Call started',
      dialer_opened: 'Dialer opened',
      failed: 'Not called',
    },
  },
  notification: {
    walkInProgress: 'Walk in progress',
    pausedBody: 'Check-ins paused · {{minutes}} min left',
    arrivalBody: 'Your walk has ended and check-ins are off.',
    stoppedTitle: 'Check-ins have stopped',
    stoppedBody: 'Your phone closed Tuvera during your walk. Open it to continue.',
    channel: {
      alarm: 'Check-ins',
      warning: 'Warnings',
      status: 'Walk updates',
    },
  },
};
