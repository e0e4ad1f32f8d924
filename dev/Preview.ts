// The preview's phone: fake ports on a clock that follows real time, and a simulated walker.
import { Dimensions } from 'react-native';
import { createServices, type Services } from '../src/services/createServices';
import {
  createFakePorts,
  killProcess,
  type FakePortOptions,
  type FakePorts,
} from '../test/fakes/createFakePorts';
import { FakeClock } from '../test/fakes/FakeClock';
import { SAMPLE_PHOTO_URI, SAMPLE_PLACES, storeSampleData } from './sampleData';
import { createStandInSurfaces } from './surfaces';
import { Walker } from './Walker';

const FRAME_INTERVAL_MS = 50;
const DEMO_CLOCK_SPEED = 15;

interface PreviewOptions extends FakePortOptions {
  onLaunch: (services: Services, launchNumber: number) => void;
}

export class Preview {
  readonly ports: FakePorts;
  readonly walker: Walker;
  services: Services;
  /** Applies while the app waits for nothing from her. Prompts and holds run in real time. */
  clockSpeed = 1;
  private launchCount = 0;
  private targetTimeMs = 0;

  constructor(private readonly options: PreviewOptions) {
    this.ports = createFakePorts({ ...options, clock: new FakeClock(Date.now()) });
    this.ports.surfaces = createStandInSurfaces(this.ports.camera);
    this.ports.fileStore.getUri = () => SAMPLE_PHOTO_URI;
    this.ports.geocoder.places = SAMPLE_PLACES;
    this.ports.permissionClient.resetToFreshInstall();
    this.walker = new Walker(this.ports);
    this.services = this.launch();

    let lastFrameAtMs = performance.now();
    setInterval(() => {
      const elapsedMs = performance.now() - lastFrameAtMs;
      lastFrameAtMs += elapsedMs;
      void this.advanceSeconds((elapsedMs * this.getEffectiveSpeed()) / 1000);
    }, FRAME_INTERVAL_MS);
  }

  /** Moves the clock forward, and the walker with it at each whole second. */
  async advanceSeconds(seconds: number): Promise<void> {
    const { clock } = this.ports;
    const firstSecond = Math.floor(this.targetTimeMs / 1000) + 1;
    this.targetTimeMs += seconds * 1000;
    for (let second = firstSecond; second * 1000 <= this.targetTimeMs; second++) {
      await clock.advanceTo(second * 1000);
      this.walker.step(this.services.monitor.getWalk());
    }
    await clock.advanceTo(this.targetTimeMs);
  }

  /** Kills the process and launches a new one over the same storage. */
  async relaunch(): Promise<void> {
    killProcess(this.ports);
    this.services = this.launch();
    await this.services.launch.launch();
  }

  async loadSampleData(): Promise<void> {
    const { statuses } = this.ports.permissionClient;
    for (const name of Object.keys(statuses) as (keyof typeof statuses)[]) {
      if (statuses[name] !== 'not_applicable') statuses[name] = 'granted';
    }
    await storeSampleData(this.ports, this.services);
    await this.relaunch();
  }

  /** Starts a free walk, walks for a minute and stands still. */
  async runDemo(): Promise<void> {
    await this.loadSampleData();
    await this.services.starter.startFreeWalk();
    this.walker.hasGps = true;
    this.walker.motion = 'walk';
    await this.advanceSeconds(120);
    this.walker.motion = 'stop';
    this.clockSpeed = DEMO_CLOCK_SPEED;
  }

  /** Reports a system text size to the app's layout. It takes effect at the next render. */
  setFontScale(fontScale: number): void {
    const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
    applyFontScale();
    Dimensions.addEventListener('change', applyFontScale);
  }

  private launch(): Services {
    const services = createServices(this.ports);
    this.options.onLaunch(services, ++this.launchCount);
    return services;
  }

  private getEffectiveSpeed(): number {
    const { monitor, emergency, practice } = this.services;
    const walk = monitor.getWalk();
    const isAwaitingInput =
      Boolean(walk?.countdown ?? walk?.escalation) ||
      emergency.store.getState().isOpen ||
      practice.store.getState().expiresAtMs !== null;
    return isAwaitingInput ? Math.min(1, this.clockSpeed) : this.clockSpeed;
  }
}
