// The dev entry point: the real App on stand-ins, beside a control panel.
// The URL takes `platform=ios` and `language=es`.
import { createRoot } from 'react-dom/client';
import App from '../App';
import { ControlPanel } from './ControlPanel';
import { Preview } from './Preview';

declare global {
  interface Window {
    /** For the browser tests and the screenshots. */
    preview: Preview;
  }
}

function createContainerRoot(id: string) {
  const container = document.getElementById(id);
  if (!container) throw new Error(`index.html has no element with id "${id}".`);
  return createRoot(container);
}

const parameters = new URLSearchParams(location.search);
const phoneRoot = createContainerRoot('phone');

window.preview = new Preview({
  platform: parameters.get('platform') === 'ios' ? 'ios' : 'android',
  languageCodes: [parameters.get('language') ?? navigator.language.slice(0, 2)],
  onLaunch: (services, launchNumber) =>
    phoneRoot.render(<App key={launchNumber} services={services} />),
});
createContainerRoot('panel').render(<ControlPanel preview={window.preview} />);
