// Names of resources in the native projects. test/native checks that they exist.

export const ALARM_TONE_FILE_NAME = 'check_in_alarm.wav';
export const NOTIFICATION_ICON_NAME = 'ic_notification';
export const PRECISE_LOCATION_PURPOSE_KEY = 'WalkMonitoring';
