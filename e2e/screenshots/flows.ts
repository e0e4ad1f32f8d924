// Every flow that the screenshots cover.
import type { AppPage } from '../AppPage';
import { KEYBOARD_FLOWS } from './keyboardFlows';
import { MEDIA_FLOWS } from './mediaFlows';
import { ROUTE_FLOWS } from './routeFlows';
import { SETUP_FLOWS } from './setupFlows';
import { WALK_FLOWS } from './walkFlows';

export interface Flow {
  name: string;
  platform?: 'ios';
  run(app: AppPage, capture: (name: string) => Promise<void>): Promise<void>;
}

export const FLOWS = [
  ...SETUP_FLOWS,
  ...WALK_FLOWS,
  ...ROUTE_FLOWS,
  ...MEDIA_FLOWS,
  ...KEYBOARD_FLOWS,
];
