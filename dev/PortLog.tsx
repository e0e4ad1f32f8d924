// Lists the calls, notifications and shared files of the preview's phone.
import type { FakePorts } from '../test/fakes/createFakePorts';

export function PortLog({ ports }: { ports: FakePorts }) {
  const { alarmPlayer, backgroundTask, dialer, notifier, sharedFiles, permissionClient } = ports;
  return (
    <fieldset>
      <legend>Calls and notifications</legend>
      <ul>
        <li>Alarm: {alarmPlayer.mode}</li>
        {backgroundTask.text && (
          <li>
            {backgroundTask.text.title}: {backgroundTask.text.body}
          </li>
        )}
        {[...notifier.visible].map(([id, { title, body, actions }]) => (
          <li key={id}>
            <b>{title}</b> {body}{' '}
            {actions.map(action => (
              <button key={action.id} onClick={() => notifier.pressAction(action.id)}>
                {action.label}
              </button>
            ))}
          </li>
        ))}
        {dialer.events.map(({ kind, phoneNumber, useSpeakerphone }, index) => (
          <li key={index}>
            <b>
              {kind === 'call' ? 'Call placed to' : 'Dialer opened with'} {phoneNumber}
            </b>
            {useSpeakerphone && ', on speaker'}
          </li>
        ))}
        {sharedFiles.map(({ mimeType }, index) => (
          <li key={index}>Share sheet opened with {mimeType}</li>
        ))}
        {permissionClient.openedPages.map((page, index) => (
          <li key={index}>System settings opened: {page}</li>
        ))}
      </ul>
    </fieldset>
  );
}
