// Turns a state of the phone, or the failure of one port, on and off.
import type { FakePorts } from '../fakes/createFakePorts';
import type { ConditionName } from './steps';

export function setCondition(ports: FakePorts, name: ConditionName, isOn: boolean): void {
  const { dialer, deviceStatus, permissionClient } = ports;
  const permissionStatus = isOn ? 'blocked' : 'granted';
  switch (name) {
    case 'background':
      return deviceStatus.setForeground(!isOn);
    case 'phoneCall':
      dialer.isInCall = isOn;
      return;
    case 'airplaneMode':
      if (dialer.canPlaceCalls) deviceStatus.switches.isAirplaneModeOn = isOn;
      return;
    case 'phonePermissionDenied':
      if (dialer.canPlaceCalls) permissionClient.statuses.phone = permissionStatus;
      return;
    case 'locationPermissionDenied':
      permissionClient.statuses.location = permissionStatus;
      return;
    case 'placeCallFailure':
      dialer.isPlaceCallFailing = isOn;
      return;
    case 'openDialerFailure':
      dialer.isOpenDialerFailing = isOn;
      return;
    case 'backgroundTaskFailure':
      ports.backgroundTask.isStartFailing = isOn;
      return;
    case 'notifierFailure':
      return setFailure(ports.notifier, ['show', 'schedule'], isOn);
    case 'alarmFailure':
      return setFailure(ports.alarmPlayer, ['start', 'vibrateOnce'], isOn);
    case 'deviceStatusFailure':
      return setFailure(deviceStatus, ['getSystemSwitches', 'setShowOverLockScreen'], isOn);
  }
}

/** Shadows each prototype method in `methodNames` with one that throws, or removes the shadow. */
function setFailure<T extends object>(port: T, methodNames: (keyof T)[], isOn: boolean): void {
  const throwError = () => {
    throw new Error(`${port.constructor.name} is set to fail.`);
  };
  for (const methodName of methodNames) {
    if (isOn) Reflect.set(port, methodName, throwError);
    else Reflect.deleteProperty(port, methodName);
  }
}
