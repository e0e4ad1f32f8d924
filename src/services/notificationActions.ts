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
    if (actionId === 'open_emergency_sheet') {
      // 112 never waits for storage, so a walk that is recovered later gets the event again.
      emergency.openSheet();
      void launch.launch().then(() => {
        if (emergency.store.getState().isOpen) monitor.dispatch({ type: 'emergency_sheet_opened' });
      });
      return;
    }

    // A notification can outlive its process, and then the walk has to be recovered first.
    await launch.launch();
    if (actionId === 'call_contact') return monitor.callContact();
    monitor.dispatch({ type: 'ok_confirmed' });
    emergency.closeSheet();
  });
}
