// The real services on fake ports, with a walker who produces one fix a second.
import type { GenericSchema } from 'valibot';
import type { PlanarPoint } from '../src/domain/geometry';
import type { Place } from '../src/domain/records';
import { getWalkPhase, type WalkPhase, type WalkState } from '../src/domain/walkState';
import { createServices, type Services } from '../src/services/createServices';
import { CHECK_INS, INCIDENTS } from '../src/storage/collections';
import { RecordStore } from '../src/storage/RecordStore';
import { createPoint, TEST_CONTACT } from './builders';
import {
  createFakePorts,
  killProcess,
  type FakePortOptions,
  type FakePorts,
} from './fakes/createFakePorts';

const WALKING_SPEED_MPS = 1.4;

export interface TestPhoneOptions extends FakePortOptions {
  contact?: typeof TEST_CONTACT | null;
  isOnboarded?: boolean;
  /** Changes the ports before the first launch. */
  configurePorts?: (ports: FakePorts) => void;
}

/** Launches the app on a phone that has finished onboarding and has TEST_CONTACT, by default. */
export async function launchPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const { contact = TEST_CONTACT, isOnboarded = true, configurePorts } = options;
  const ports = createFakePorts(options);
  configurePorts?.(ports);
  const phone = new TestPhone(ports);
  await phone.services.launch.launch();
  if (contact) await phone.services.profile.saveContact(contact);
  if (isOnboarded) phone.services.profile.updateSettings({ onboarded: true });
  await phone.wait(0);
  return phone;
}

/** Launches the app and starts a free walk, at monotonic time 0. */
export async function startWalk(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await launchPhone(options);
  await phone.services.starter.startFreeWalk();
  await phone.wait(0);
  return phone;
}

/** Launches the app and starts a walk to `destination`, at monotonic time 0. */
export async function startWalkTo(
  destination: Place,
  options: TestPhoneOptions = {},
): Promise<TestPhone> {
  const phone = await launchPhone(options);
  await phone.services.starter.startWalkTo(destination);
  return phone;
}

/** Starts a free walk and stands still until the prompt opens, at 120 s. */
export async function startCheckIn(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await startWalk(options);
  await phone.standStill(120);
  return phone;
}

/** Lets the first check-in time out, at 150 s. */
export async function startEscalation(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await startCheckIn(options);
  await phone.standStill(30);
  return phone;
}

export class TestPhone {
  services: Services;
  /** Meters east and north of ORIGIN. */
  position: PlanarPoint = { x: 0, y: 0 };

  constructor(readonly ports: FakePorts) {
    this.services = createServices(ports);
  }

  getPhase(): WalkPhase | null {
    const walk = this.services.monitor.getWalk();
    return walk && getWalkPhase(walk);
  }

  /** Throws when there is no walk. */
  getWalk(): WalkState {
    const walk = this.services.monitor.getWalk();
    if (!walk) throw new Error('getWalk requires a walk or its summary.');
    return walk;
  }

  /** Returns the monotonic time of each call that was placed. */
  getCallTimesS(): number[] {
    return this.ports.dialer.events
      .filter(({ kind }) => kind === 'call')
      .map(({ atMs }) => atMs / 1000);
  }

  /** Opens the 112 sheet and holds its button for `seconds`. */
  async holdEmergencyButton(seconds = 1.5): Promise<void> {
    this.services.emergency.openSheet();
    this.services.emergency.beginHold();
    await this.wait(seconds);
    this.services.emergency.endHold();
  }

  /** Lets `seconds` pass with no fix. */
  wait(seconds: number): Promise<void> {
    return this.ports.clock.advanceSeconds(seconds);
  }

  standStill(seconds: number): Promise<void> {
    return this.move(seconds, 0, 0);
  }

  /** Walks in a straight line to `eastM`, `northM`. */
  walkTo(eastM: number, northM = 0): Promise<void> {
    const dx = eastM - this.position.x;
    const dy = northM - this.position.y;
    const seconds = Math.ceil(Math.hypot(dx, dy) / WALKING_SPEED_MPS);
    return this.move(seconds, dx / seconds, dy / seconds);
  }

  async move(seconds: number, eastSpeedMps: number, northSpeedMps = 0): Promise<void> {
    for (let second = 0; second < seconds; second++) {
      await this.wait(1);
      this.position = { x: this.position.x + eastSpeedMps, y: this.position.y + northSpeedMps };
      this.ports.locationSource.emitFix(createPoint(this.position.x, this.position.y));
    }
    await this.wait(0);
  }

  /** Kills the process, and launches a new one `downtimeS` later. */
  async restart(downtimeS = 0): Promise<void> {
    killProcess(this.ports);
    await this.wait(downtimeS);
    this.services = createServices(this.ports);
    await this.services.launch.launch();
    await this.wait(0);
  }

  readCheckIns() {
    return this.readStored(CHECK_INS);
  }

  readIncidents() {
    return this.readStored(INCIDENTS);
  }

  /** Reads a collection from storage itself, oldest first, bypassing any pending writes. */
  async readStored<T>(collection: { prefix: string; schema: GenericSchema<unknown, T> }) {
    const records = new RecordStore(this.ports.keyValueStore);
    return records.readMany(await records.listKeys(collection.prefix), collection.schema);
  }
}
