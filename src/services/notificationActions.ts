// Handles the buttons of a notification, with or without a mounted screen.
import type { Notifier } from '../ports/Notifier';
import type { EmergencyService } from './EmergencyService';
import type { LaunchService } from './LaunchService';
import type { WalkMonitor } from './WalkMonitor';

export function subscribeToNotificationActions(
  notifier: Notifier,
  launch: LaunchService,
  monitor: WalkMonitor,
  emergency: EmergencyService,
): void {
  notifier.subscribeToActions(async actionId => {
    // 112 never waits for storage.
    if (actionId === 'open_emergency_sheet') return emergency.openSheet();

    // A notification can outlive its process, and then the walk has to be recovered first.
    await launch.launch();
    if (actionId === 'call_contact') return monitor.callContact();
    monitor.dispatch({ type: 'ok_confirmed' });
    emergency.closeSheet();
  });
}
