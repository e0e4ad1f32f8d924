import { startCheckIn, startEscalation, startWalk } from '../TestPhone';

/** With no fixes, the prompt opens at 90 s and its countdown expires at 120 s. */
async function startWalkInCall(options = {}) {
  const phone = await startWalk(options);
  phone.ports.dialer.isInCall = true;
  return phone;
}

describe('a check-in during a phone call', () => {
  it('only vibrates', async () => {
    const phone = await startWalkInCall();

    await phone.wait(90);

    expect([phone.getPhase(), phone.ports.alarmPlayer.mode]).toEqual(['checking', 'vibration']);
  });

  it('does not dial over the call, and says that it waits', async () => {
    const phone = await startWalkInCall();

    await phone.wait(200);

    expect(phone.ports.dialer.events).toEqual([]);
    expect(phone.ports.notifier.visible.get('check_in').body).toContain("You're on a call");
  });

  it('calls the contact as soon as the call ends', async () => {
    const phone = await startWalkInCall();
    await phone.wait(200);

    phone.ports.dialer.isInCall = false;
    await phone.wait(5);

    expect(phone.getCallTimesS()).toEqual([201]);
  });

  it('waits 5 minutes at most', async () => {
    const phone = await startWalkInCall();

    await phone.wait(450);

    expect(phone.getCallTimesS()).toEqual([420]);
  });

  it('does not wait when there is no contact to call', async () => {
    const phone = await startWalkInCall({ contact: null });

    await phone.wait(120);

    expect(phone.services.emergency.store.getState().isOpen).toBe(true);
  });

  it('sounds once the call ends', async () => {
    const phone = await startWalkInCall();
    await phone.wait(95);

    phone.ports.dialer.isInCall = false;
    await phone.wait(1);

    expect(phone.ports.alarmPlayer.mode).toBe('sound');
  });

  it('only vibrates when it is recovered after a restart', async () => {
    const phone = await startCheckIn();
    phone.ports.dialer.isInCall = true;

    await phone.restart();

    expect(phone.ports.alarmPlayer.mode).toBe('vibration');
  });
});

describe('a check-in during the call that follows a 112 hold', () => {
  async function expectThirtyMinuteWait(phone) {
    await phone.wait(30 * 60);
    expect(phone.ports.dialer.placedCalls).toEqual([]);
    await phone.wait(121);
    expect(phone.ports.dialer.placedCalls).toHaveLength(1);
  }

  it('waits 30 minutes', async () => {
    const phone = await startWalk();
    await phone.holdEmergencyButton();

    phone.ports.dialer.isInCall = true;

    await expectThirtyMinuteWait(phone);
  });

  it('waits 30 minutes when 112 replaced another call with no gap', async () => {
    const phone = await startWalkInCall();
    await phone.wait(5);

    await phone.holdEmergencyButton();

    await expectThirtyMinuteWait(phone);
  });

  it.each([
    ['before the call starts', 0, 10],
    ['during the call', 5, 600],
  ])('waits 30 minutes after a process kill %s', async (_moment, callDurationS, downtimeS) => {
    const phone = await startWalk();
    await phone.holdEmergencyButton();
    phone.ports.dialer.isInCall = true;
    await phone.wait(callDurationS);

    await phone.restart(downtimeS);

    await expectThirtyMinuteWait(phone);
  });

  it('waits only 5 minutes for a call that starts long after the hold', async () => {
    const phone = await startWalk();
    await phone.holdEmergencyButton();
    await phone.move(301, 1.4);

    phone.ports.dialer.isInCall = true;
    await phone.wait(421);

    expect(phone.ports.dialer.placedCalls).toHaveLength(1);
  });
});

it('keeps the alarm off after a call that she starts from the dialer', async () => {
  const phone = await startEscalation({
    configurePorts: ports => (ports.permissionClient.statuses.phone = 'blocked'),
  });

  phone.ports.dialer.isInCall = true;
  await phone.standStill(20);
  phone.ports.dialer.isInCall = false;
  await phone.standStill(20);

  expect(phone.ports.alarmPlayer.mode).toBe('off');
});
