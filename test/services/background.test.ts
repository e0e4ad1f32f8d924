import { createPlace } from '../builders';
import { launchPhone, startCheckIn, startWalk, startWalkTo } from '../TestPhone';

const IDLE_ACTIVITY = { watchCount: 0, timerCount: 0, taskText: null };

function getActivity({ ports }) {
  return {
    watchCount: ports.locationSource.watches.size,
    timerCount: ports.clock.timerCount,
    taskText: ports.backgroundTask.text,
  };
}

describe('in the background with no walk, no watch, timer or task runs', () => {
  it('after a launch', async () => {
    const phone = await launchPhone();

    phone.ports.deviceStatus.setForeground(false);

    expect(getActivity(phone)).toEqual(IDLE_ACTIVITY);
  });

  it('after a failed watch', async () => {
    const phone = await launchPhone();
    phone.ports.locationSource.failWatches();

    phone.ports.deviceStatus.setForeground(false);
    await phone.wait(0);

    expect(getActivity(phone)).toEqual(IDLE_ACTIVITY);
  });

  it('after Finish', async () => {
    const phone = await startCheckIn();
    phone.services.monitor.dispatch({ type: 'finish_requested' });

    phone.ports.deviceStatus.setForeground(false);

    expect(getActivity(phone)).toEqual(IDLE_ACTIVITY);
  });

  it('after an arrival in the background', async () => {
    const phone = await startWalkTo(createPlace('Home', 100));
    phone.ports.deviceStatus.setForeground(false);

    await phone.walkTo(100);

    expect(getActivity(phone)).toEqual(IDLE_ACTIVITY);
  });
});

describe('during a walk', () => {
  it('one watch runs from launch on, in the foreground and the background', async () => {
    const phone = await startWalk();

    for (const isVisible of [false, true, false]) {
      phone.ports.deviceStatus.setForeground(isVisible);
      await phone.move(10, 1.4);
    }

    const { watches, watchStartCount } = phone.ports.locationSource;
    expect([watches.size, watchStartCount]).toEqual([1, 1]);
  });

  it('the task shows "Walk in progress"', async () => {
    const { ports } = await startWalk();

    expect(ports.backgroundTask.text).toEqual({ title: 'Walk in progress', body: 'Check-ins on' });
  });

  it('the task never starts without the location permission', async () => {
    const phone = await startWalk();
    phone.ports.permissionClient.statuses.location = 'blocked';

    await phone.restart();

    expect([phone.getPhase(), phone.ports.backgroundTask.text]).toEqual(['active', null]);
  });
});

describe('a task that fails to start', () => {
  const configurePorts = ports => (ports.backgroundTask.isStartFailing = true);

  it('is reported', async () => {
    const { services } = await startWalk({ configurePorts });

    expect(services.background.store.getState().hasStartFailed).toBe(true);
  });

  it('is started again when she returns to the app', async () => {
    const phone = await startWalk({ configurePorts });
    phone.ports.deviceStatus.setForeground(false);

    phone.ports.backgroundTask.isStartFailing = false;
    phone.ports.deviceStatus.setForeground(true);
    await phone.wait(0);

    expect(phone.ports.backgroundTask.text).not.toBeNull();
  });

  it('does not affect the next walk when it fails late', async () => {
    const phone = await launchPhone();
    const { monitor, starter } = phone.services;
    jest
      .spyOn(phone.ports.backgroundTask, 'start')
      .mockImplementationOnce(
        () => new Promise((_, reject) => phone.ports.clock.scheduleTimeout(reject, 10_000)),
      );
    await starter.startFreeWalk();
    monitor.dispatch({ type: 'finish_requested' });
    monitor.closeSummary('discarded');
    await phone.wait(10);

    await starter.startFreeWalk();

    expect(phone.ports.backgroundTask.text).not.toBeNull();
  });
});
