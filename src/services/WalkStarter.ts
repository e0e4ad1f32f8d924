// Starts a walk once location allows it, and asks for the permissions that a check-in needs.
import { createRepeatPlan } from '../domain/favoriteRoute';
import { findWalkBlocker } from '../domain/phoneSetup';
import { isAlreadyAtDestination } from '../domain/progress';
import type { FavoriteRoute, Place } from '../domain/records';
import { isWalkRunning, type WalkPlan } from '../domain/walkState';
import type { LaunchService } from './LaunchService';
import type { LocationService } from './LocationService';
import { getReadiness, isRequestable, type PhoneSetupService } from './PhoneSetupService';
import type { ProfileService } from './ProfileService';
import type { RouteService } from './RouteService';
import type { WalkMonitor } from './WalkMonitor';

export type StartResult = 'started' | 'blocked' | 'already_there';

export class WalkStarter {
  constructor(
    private readonly monitor: WalkMonitor,
    private readonly phoneSetup: PhoneSetupService,
    private readonly location: LocationService,
    private readonly profile: ProfileService,
    private readonly routes: RouteService,
    private readonly launch: LaunchService,
  ) {}

  startFreeWalk(): Promise<StartResult> {
    return this.start({ destination: null, guide: null });
  }

  async startWalkTo(destination: Place): Promise<StartResult> {
    const result = await this.start({ destination, guide: null });
    if (result === 'started') this.profile.addRecentPlace(destination);
    return result;
  }

  async repeatRoute(route: FavoriteRoute): Promise<StartResult> {
    const result = await this.start(createRepeatPlan(route));
    if (result === 'started') this.routes.markUsed(route);
    return result;
  }

  private async start(plan: WalkPlan): Promise<StartResult> {
    // Without the stored data a walk would have no contact, and would overwrite an unread walk.
    if (this.launch.store.getState().status !== 'ready') return 'blocked';

    // Android crashes a location service that starts without the permission, so it is read anew.
    await this.phoneSetup.refresh();
    await this.requestIfPossible('location');
    const hasContact = this.profile.getContact() !== null;
    if (findWalkBlocker(getReadiness(this.phoneSetup.store.getState(), hasContact)))
      return 'blocked';

    const currentFix = this.location.getCurrentFix();
    if (currentFix && isAlreadyAtDestination(plan, currentFix)) return 'already_there';

    if (!this.monitor.getWalk()) {
      this.monitor.start(plan);
      void this.requestCheckInPermissions(hasContact);
    }
    // An open summary prevents the start.
    return isWalkRunning(this.monitor.getWalk()) ? 'started' : 'blocked';
  }

  /** Runs after the start, so that a refusal or an open dialog never delays the protection. */
  private async requestCheckInPermissions(hasContact: boolean): Promise<void> {
    await this.requestIfPossible('notifications');
    if (hasContact) await this.requestIfPossible('phone');
  }

  private async requestIfPossible(name: 'location' | 'notifications' | 'phone'): Promise<void> {
    if (isRequestable(this.phoneSetup.store.getState(), name)) {
      await this.phoneSetup.requestPermission(name);
    }
  }
}
