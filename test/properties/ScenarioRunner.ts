// Plays a scenario through the real services, as the screens would, under both oracles.
import { createServices } from '../../src/services/createServices';
import { MEDIA } from '../../src/storage/collections';
import { createPlace, createPoint, TEST_CONTACT } from '../builders';
import { killProcess } from '../fakes/createFakePorts';
import { flushMicrotasks } from '../fakes/FakeClock';
import { launchPhone, type TestPhone } from '../TestPhone';
import { setCondition } from './conditions';
import { RecordOracle } from './RecordOracle';
import { SafetyOracle } from './SafetyOracle';
import type { Scenario, Step, TapName } from './steps';

const FIX_INTERVAL_S = 5;
const DESTINATION = createPlace('Library', 150);

const ignoreRejection = () => undefined;

export async function runScenario(scenario: Scenario): Promise<SafetyOracle> {
  const { platform, sensitivity, hasContact, steps } = scenario;
  const phone = await launchPhone({ platform, contact: hasContact ? TEST_CONTACT : null });
  phone.services.profile.updateSettings({ sensitivity });
  await phone.wait(0);

  const runner = new ScenarioRunner(phone);
  for (const step of steps) await runner.runStep(step);
  await runner.checkOpenPromptTimesOut();
  return runner.safety;
}

class ScenarioRunner {
  readonly safety: SafetyOracle;
  private readonly records: RecordOracle;
  private savedContactCount = 0;

  constructor(private readonly phone: TestPhone) {
    this.safety = new SafetyOracle(phone);
    this.safety.contactNumber = phone.services.profile.getContact()?.phoneE164 ?? null;
    this.records = new RecordOracle(phone, (...args) => this.safety.checkRule(...args));
    this.safety.observeProcess(false);
    this.records.observeProcess();
  }

  async runStep(step: Step): Promise<void> {
    await this.applyStep(step);
    await this.flushPromises();
    this.safety.isUserActing = false;
    this.safety.checkSettledState();
    this.records.checkSettledState();
  }

  /** With no phone call, no tap and no interruption, an open prompt ends within its 30 s. */
  async checkOpenPromptTimesOut(): Promise<void> {
    if (!this.safety.openPrompt) return;
    await this.runStep({ type: 'setCondition', name: 'phoneCall', isOn: false });
    await this.runStep({ type: 'wait', durationS: 31 });
    this.safety.checkRule(this.safety.openPrompt === null, 'left a prompt open');
  }

  private async applyStep(step: Step): Promise<void> {
    const { clock, locationSource, keyValueStore } = this.phone.ports;
    switch (step.type) {
      case 'wait':
        return this.phone.wait(step.durationS);
      case 'move':
        return this.moveWalker(step.durationS, step.speedMps, step.accuracyM);
      case 'glitch': {
        const timestampMs = clock.getWallTimeMs() - step.ageMs;
        return locationSource.emitFix({ lat: step.lat, lng: step.lng, timestampMs });
      }
      case 'tap':
        return this.tapButton(step.name);
      case 'hold':
        return this.holdEmergencyButton(step.durationMs);
      case 'notificationAction':
        return this.pressNotificationAction(step.id);
      case 'freeze':
        return clock.freezeSeconds(step.durationS);
      case 'restart':
        return this.restartProcess(step.downtimeS);
      case 'shiftClock':
        this.safety.hasClockChanged = true;
        return clock.shiftWallTime(step.offsetMs);
      case 'setCondition':
        if (step.name === 'background' && step.isOn) this.safety.cancelConfirmation();
        return setCondition(this.phone.ports, step.name, step.isOn);
      case 'setStorageFailure':
        keyValueStore.failure = step.failure;
        this.records.hasStorageHung ||= step.failure === 'hang';
        return void this.phone.services.launch.launch();
      case 'failWatch':
        return locationSource.failWatches();
    }
  }

  /** Runs the promises in flight and no timer, so that a tap can be the first event after a freeze. */
  private async flushPromises(): Promise<void> {
    for (let count = 0; count < 4; count++) await flushMicrotasks();
  }

  private async moveWalker(durationS: number, speedMps: number, accuracyM: number): Promise<void> {
    for (let remainingS = durationS; remainingS > 0; remainingS -= FIX_INTERVAL_S) {
      const intervalS = Math.min(FIX_INTERVAL_S, remainingS);
      await this.phone.wait(intervalS);
      this.phone.position.x += speedMps * intervalS;
      const point = createPoint(this.phone.position.x);
      this.phone.ports.locationSource.emitFix({ ...point, accuracyM });
    }
  }

  private async holdEmergencyButton(durationMs: number): Promise<void> {
    await this.tapButton('endHold');
    await this.tapButton('openSheet');
    const expectedCount = this.safety.counts.emergencyDials + (durationMs >= 1500 ? 1 : 0);
    await this.tapButton('beginHold');
    const { clock } = this.phone.ports;
    await clock.advanceTo(clock.getMonotonicTimeMs() + durationMs);
    await this.tapButton('endHold');
    const { emergencyDials } = this.safety.counts;
    this.safety.checkRule(emergencyDials === expectedCount, `misread a hold of ${durationMs} ms`);
  }

  private pressNotificationAction(id: 'confirm_ok' | 'call_contact' | 'open_emergency_sheet') {
    this.safety.isUserActing = id !== 'open_emergency_sheet';
    if (id === 'open_emergency_sheet') this.phone.ports.deviceStatus.setForeground(true);
    void this.phone.ports.notifier.pressAction(id);
  }

  private restartProcess(downtimeS: number): void {
    const { ports } = this.phone;
    const hasLostChanges = this.records.hasUnsavedChanges;
    killProcess(ports);
    ports.clock.freezeSeconds(downtimeS);
    ports.deviceStatus.setForeground(true);
    this.phone.services = createServices(ports);
    this.safety.observeProcess(hasLostChanges);
    this.records.observeProcess();
  }

  private async tapButton(name: TapName): Promise<void> {
    this.phone.ports.deviceStatus.setForeground(true);
    await this.flushPromises();
    const { monitor, starter, emergency, launch } = this.phone.services;
    const isSheetOpen = emergency.store.getState().isOpen;
    switch (name) {
      case 'openSheet':
        return emergency.openSheet();
      case 'closeSheet':
        this.safety.cancelConfirmation();
        return emergency.closeSheet();
      case 'beginHold':
        if (isSheetOpen) this.safety.holdStartedAtMs = this.phone.ports.clock.getMonotonicTimeMs();
        return emergency.beginHold();
      case 'endHold':
        this.safety.holdStartedAtMs = null;
        return emergency.endHold();
      case 'confirmStep':
        if (isSheetOpen) this.safety.confirmStepCount++;
        return emergency.confirmStep();
    }
    // Until the stored data has loaded, the screen offers only 112.
    if (launch.store.getState().status !== 'ready') return;

    this.safety.isUserActing = ['confirmOk', 'callContact', 'finish'].includes(name);
    switch (name) {
      case 'startFreeWalk':
        return void starter.startFreeWalk();
      case 'startDestinationWalk':
        return void starter.startWalkTo(DESTINATION);
      case 'confirmOk':
        return monitor.dispatch({ type: 'ok_confirmed' });
      case 'callContact':
        return monitor.callContact();
      case 'pause':
        return monitor.dispatch({ type: 'pause_requested', durationMs: 300_000 });
      case 'resume':
        return monitor.dispatch({ type: 'resume_requested' });
      case 'finish':
        return monitor.dispatch({ type: 'finish_requested' });
      default:
        return this.changeRecords(name);
    }
  }

  /** Never awaits a write, since storage may never answer. */
  private changeRecords(name: TapName): void {
    const { monitor, profile, routes, media } = this.phone.services;
    const walk = monitor.getWalk();
    if (name === 'saveContact') {
      const phoneE164 = `+3460000${String(++this.savedContactCount).padStart(4, '0')}`;
      profile.saveContact({ ...TEST_CONTACT, phoneE164 }).then(() => {
        this.safety.contactNumber = phoneE164;
      }, ignoreRejection);
    } else if (name === 'deleteContact') {
      profile.deleteContact().then(() => (this.safety.contactNumber = null), ignoreRejection);
    } else if (name === 'capturePhoto') {
      void media.capturePhoto(this.phone.ports.camera).then(result => {
        if ('record' in result) this.records.addPendingKey(MEDIA.getKey(result.record));
      });
    } else if (name === 'saveRoute' && walk?.ending) {
      routes.saveCurrentWalk('Route').then(() => {
        this.records.forgetWalk();
        this.records.acknowledgeKey(`routePoints/${walk.id}`);
      }, ignoreRejection);
    } else if (name === 'discardWalk' && walk?.ending) {
      this.records.forgetWalk();
      monitor.closeSummary('discarded');
    }
  }
}
