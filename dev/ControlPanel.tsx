// Drives the preview's walker and phone, and lists what the app asked the phone to do.
import { useEffect, useReducer } from 'react';
import type { PermissionName } from '../src/ports/PermissionClient';
import { GEOCODER_MODES } from '../test/fakes/FakeGeocoder';
import { PortLog } from './PortLog';
import type { Preview } from './Preview';
import { MOTIONS } from './Walker';

const REFRESH_INTERVAL_MS = 250;
const CLOCK_SPEEDS = [1, 5, 15, 60];

export function ControlPanel({ preview }: { preview: Preview }) {
  const { ports, walker } = preview;
  const { permissionClient, deviceStatus } = ports;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  /** Sets a field of a stand-in, and has the app read the phone's state again. */
  function setField<Target>(target: Target, key: keyof Target, value: unknown) {
    Object.assign(target as object, { [key]: value });
    void preview.services.phoneSetup.refresh();
    requestRender();
  }

  function renderSelect<Target>(
    label: string,
    target: Target,
    key: keyof Target,
    options: readonly (string | number)[],
  ) {
    return (
      <label key={label}>
        {label}{' '}
        <select
          value={String(target[key])}
          onChange={event => setField(target, key, options[event.target.selectedIndex])}
        >
          {options.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
    );
  }

  function renderCheckbox<Target>(label: string, target: Target, key: keyof Target) {
    if (target[key] === null) return null;
    return (
      <label>
        <input
          type="checkbox"
          checked={Boolean(target[key])}
          onChange={event => setField(target, key, event.target.checked)}
        />{' '}
        {label}
      </label>
    );
  }

  const permissionNames = (Object.keys(permissionClient.statuses) as PermissionName[]).filter(
    name => permissionClient.statuses[name] !== 'not_applicable',
  );
  const isInForeground = deviceStatus.isAppInForeground();
  return (
    <>
      <h1>Tuvera preview</h1>
      <p>
        The real app on a simulated phone: <a href="?platform=android">Android</a> or{' '}
        <a href="?platform=ios">iPhone</a>. Reloading the page gives a fresh install.
      </p>
      <button className="demo" onClick={() => preview.runDemo()}>
        Show a check-in and its call (40 s)
      </button>
      <PortLog ports={ports} />
      <fieldset>
        <legend>Walker</legend>
        {renderSelect('Motion', walker, 'motion', MOTIONS)}
        {renderSelect('Clock ×', preview, 'clockSpeed', CLOCK_SPEEDS)}
        {renderCheckbox('GPS signal', walker, 'hasGps')}
        <button onClick={() => walker.returnToStart()}>Return to start</button>
      </fieldset>
      <fieldset>
        <legend>App</legend>
        <button onClick={() => preview.loadSampleData()}>Load sample data</button>
        <button onClick={() => preview.relaunch()}>Kill and relaunch</button>
        <button onClick={() => deviceStatus.setForeground(!isInForeground)}>
          {isInForeground ? 'Send to background' : 'Bring to foreground'}
        </button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        {renderCheckbox('Online', ports.network, 'isConnected')}
        {renderCheckbox('Location on', deviceStatus.switches, 'isLocationEnabled')}
        {renderCheckbox('Airplane mode', deviceStatus.switches, 'isAirplaneModeOn')}
        {renderCheckbox('Battery Saver', deviceStatus.switches, 'isBatterySaverOn')}
        {renderCheckbox('In a call', ports.dialer, 'isInCall')}
        {renderCheckbox('Disk full', ports.fileStore, 'isDiskFull')}
        {renderSelect('Search', ports.geocoder, 'mode', GEOCODER_MODES)}
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {permissionNames.map(name =>
          renderSelect(name, permissionClient.statuses, name, ['granted', 'denied', 'blocked']),
        )}
      </fieldset>
    </>
  );
}
