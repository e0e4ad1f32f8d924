import { getSignalState } from '../../src/domain/triggers';
import { createPlace, createPoint } from '../builders';
import { launchPhone, startCheckIn, startWalk, startWalkTo } from '../TestPhone';

const FAR_DESTINATION = createPlace('Library', 1000);

function getOpenReason(phone) {
  const { countdown, lastCheckIn } = phone.getWalk();
  return countdown && lastCheckIn.reason;
}

describe.each([
  ['android', 'standard', 120, 180],
  ['android', 'relaxed', 240, 360],
  ['ios', 'standard', 120, 180],
  ['ios', 'relaxed', 240, 360],
])('on %s at %s sensitivity', (platform, sensitivity, stationaryS, progressS) => {
  async function startConfiguredWalk(destination?) {
    const phone = await (destination
      ? startWalkTo(destination, { platform })
      : startWalk({ platform }));
    phone.services.profile.updateSettings({ sensitivity });
    return phone;
  }

  it(`prompts after ${stationaryS} s of standing still`, async () => {
    const phone = await startConfiguredWalk();

    await phone.standStill(stationaryS - 1);
    expect(getOpenReason(phone)).toBeNull();
    await phone.standStill(1);
    expect(getOpenReason(phone)).toBe('stationary');
  });

  it(`prompts after ${progressS} s of walking away from the destination`, async () => {
    const phone = await startConfiguredWalk(FAR_DESTINATION);

    await phone.move(progressS - 1, -1.4);
    expect(getOpenReason(phone)).toBeNull();
    await phone.move(1, -1.4);
    expect(getOpenReason(phone)).toBe('not_approaching');
  });

  it('prompts after 90 s when no fix ever arrives', async () => {
    const phone = await startConfiguredWalk();

    await phone.wait(89);
    expect(getOpenReason(phone)).toBeNull();
    await phone.wait(1);
    expect(getOpenReason(phone)).toBe('no_gps');
  });

  it('never prompts during a steady walk to the destination', async () => {
    const phone = await startConfiguredWalk(FAR_DESTINATION);

    await phone.walkTo(1000);

    expect(phone.getWalk()).toMatchObject({ lastCheckIn: null, ending: { cause: 'arrival' } });
  });
});

describe('lost GPS', () => {
  it.each([10, 11, 12, 13, 14])(
    'prompts 90 s after the fixes stop with no error at %i s',
    async lastFixAtS => {
      const phone = await startWalk();
      await phone.move(lastFixAtS, 1.4);

      await phone.wait(89);
      expect(getOpenReason(phone)).toBeNull();
      await phone.wait(1);
      expect(getOpenReason(phone)).toBe('no_gps');
    },
  );

  it('counts fixes with an accuracy worse than 50 m as none', async () => {
    const phone = await startWalk();

    for (let second = 1; second <= 90; second++) {
      await phone.wait(1);
      phone.ports.locationSource.emitFix({ ...createPoint(second), accuracyM: 51 });
    }

    expect(getOpenReason(phone)).toBe('no_gps');
  });

  it('does not report a stop from fixes that are over 30 s old', async () => {
    const phone = await startWalk();
    await phone.standStill(61);

    await phone.wait(90);

    expect(getOpenReason(phone)).toBe('no_gps');
  });

  it('shows that it waits for the first fix, then tracks, then has lost the signal', async () => {
    const phone = await startWalk();
    const signalStates = [getSignalState(phone.getWalk())];

    await phone.standStill(1);
    signalStates.push(getSignalState(phone.getWalk()));
    await phone.wait(31);
    signalStates.push(getSignalState(phone.getWalk()));

    expect(signalStates).toEqual(['waiting', 'tracking', 'lost']);
  });
});

it('prompts and calls on fixes alone, while timers are stalled', async () => {
  const phone = await startWalk();

  for (let second = 1; second <= 150; second++) {
    phone.ports.clock.freezeSeconds(1);
    phone.ports.locationSource.emitFix(createPoint(0));
  }

  expect(phone.getCallTimesS()).toEqual([150]);
});

describe('when two reasons are due', () => {
  it('prefers no_gps to not_approaching', async () => {
    const phone = await startWalkTo(FAR_DESTINATION);
    await phone.move(10, -1.4);
    phone.ports.clock.freezeSeconds(200);

    await phone.wait(0);

    expect(getOpenReason(phone)).toBe('no_gps');
  });

  it('prefers stationary to not_approaching', async () => {
    const phone = await startWalkTo(FAR_DESTINATION);
    await phone.standStill(115);
    phone.ports.clock.freezeSeconds(70);

    phone.ports.locationSource.emitFix(createPoint(0));

    expect(getOpenReason(phone)).toBe('stationary');
  });
});

describe('progress', () => {
  it('does not count being less than 20 m closer', async () => {
    const phone = await startWalkTo(FAR_DESTINATION);
    await phone.walkTo(19);

    await phone.move(180 - 14, 0, 0.5);

    expect(getOpenReason(phone)).toBe('not_approaching');
  });

  it('is measured from the current distance after "I\'m okay", so a detour prompts once', async () => {
    const phone = await startWalkTo(FAR_DESTINATION);
    await phone.move(180, -1.4);
    phone.services.monitor.dispatch({ type: 'ok_confirmed' });

    await phone.move(400, 0.5);

    expect(await phone.readCheckIns()).toHaveLength(1);
  });

  it('is not required in free mode', async () => {
    const phone = await startWalk();

    await phone.move(600, -1.4);

    expect(phone.getWalk().lastCheckIn).toBeNull();
  });
});

describe('a reset', () => {
  const resets = {
    '"I\'m okay"': phone => phone.services.monitor.dispatch({ type: 'ok_confirmed' }),
    'a timeout': phone => phone.standStill(30),
    'a call to the contact': phone => phone.services.monitor.callContact(),
    'a 112 hold': phone => phone.holdEmergencyButton(),
  };

  it.each(Object.keys(resets))('by %s gives her a full window again', async name => {
    const phone = await startCheckIn();
    await resets[name](phone);

    await phone.standStill(119);
    expect(getOpenReason(phone)).toBeNull();
    await phone.standStill(1);
    expect(getOpenReason(phone)).toBe('stationary');
  });

  it('does not follow "I\'m okay" when no prompt is open', async () => {
    const phone = await startWalk();
    await phone.standStill(100);

    await phone.ports.notifier.pressAction('confirm_ok');
    await phone.standStill(20);

    expect(getOpenReason(phone)).toBe('stationary');
  });
});

describe('arrival', () => {
  const DESTINATION = createPlace('Home', 100);

  it('ends the walk with a vibration, a notification and no check-in', async () => {
    const phone = await startWalkTo(DESTINATION);

    await phone.walkTo(90);
    await phone.standStill(300);

    expect(phone.getWalk()).toMatchObject({ ending: { cause: 'arrival' }, lastCheckIn: null });
    expect(phone.ports.alarmPlayer.singleVibrationCount).toBe(1);
    expect([...phone.ports.notifier.visible.keys()]).toEqual(['arrival']);
  });

  it('does not happen beyond 30 m', async () => {
    const phone = await startWalkTo(DESTINATION);

    await phone.walkTo(69);
    await phone.standStill(30);

    expect(phone.getPhase()).toBe('active');
  });

  it('waits for the answer to an open prompt', async () => {
    const phone = await startWalkTo(createPlace('Home', 40));
    await phone.standStill(120);

    await phone.walkTo(35);
    expect(phone.getPhase()).toBe('checking');
    phone.services.monitor.dispatch({ type: 'ok_confirmed' });
    await phone.standStill(1);
    expect(phone.getPhase()).toBe('finished');
  });

  it('does not end an escalated walk', async () => {
    const phone = await startWalkTo(DESTINATION);
    await phone.standStill(150);

    await phone.walkTo(100);

    expect(phone.getPhase()).toBe('escalated');
  });

  it('refuses a start within 30 m of the destination', async () => {
    const phone = await launchPhone();
    await phone.standStill(1);

    const result = await phone.services.starter.startWalkTo(createPlace('Here', 29));

    expect([result, phone.getPhase()]).toEqual(['already_there', null]);
  });
});

describe.each([-3_600_000, 3_600_000])('when the clock changes by %i ms', offsetMs => {
  it('prompts and calls at the same monotonic times', async () => {
    const phone = await startWalk();
    await phone.standStill(60);

    phone.ports.clock.shiftWallTime(offsetMs);
    await phone.standStill(90);

    expect(phone.getCallTimesS()).toEqual([150]);
  });

  it('keeps the length of an open countdown', async () => {
    const phone = await startCheckIn();

    phone.ports.clock.shiftWallTime(offsetMs);
    await phone.standStill(40);

    expect(phone.getCallTimesS()).toEqual([150]);
  });

  it('keeps following her', async () => {
    const phone = await startWalk();
    await phone.move(60, 1.4);

    phone.ports.clock.shiftWallTime(offsetMs);
    await phone.move(300, 1.4);

    expect(phone.getWalk().lastCheckIn).toBeNull();
    expect(phone.getWalk().track.path.distanceM).toBeGreaterThan(480);
  });
});
