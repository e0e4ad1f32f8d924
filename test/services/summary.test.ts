import { getElapsedMs } from '../../src/domain/walkState';
import { ROUTES, WALKS } from '../../src/storage/collections';
import { createPlace } from '../builders';
import { launchPhone, startWalkTo } from '../TestPhone';

async function finishWalk(distanceM = 300) {
  const phone = await startWalkTo(createPlace('Library', 2000));
  await phone.walkTo(distanceM);
  phone.services.monitor.dispatch({ type: 'finish_requested' });
  return phone;
}

async function saveRoute() {
  const phone = await finishWalk();
  await phone.services.routes.saveCurrentWalk('Park');
  const [summary] = await phone.readStored(ROUTES);
  return { phone, routes: phone.services.routes, summary };
}

function listKeys({ ports }, pattern) {
  return [...ports.keyValueStore.entries.keys()].filter(key => pattern.test(key));
}

describe('the summary', () => {
  it.each([10, 86_400])('is there, unchanged, %i s after the app dies', async downtimeS => {
    const phone = await finishWalk();
    const expectedWalk = phone.getWalk();

    await phone.restart(downtimeS);

    expect(phone.getWalk().ending).toEqual(expectedWalk.ending);
    expect(phone.getWalk().track.path).toEqual(expectedWalk.track.path);
    expect(getElapsedMs(phone.getWalk())).toBe(getElapsedMs(expectedWalk));
  });

  it.each([
    ['Save', ({ routes }) => routes.saveCurrentWalk('Park')],
    ['Discard', ({ monitor }) => monitor.closeSummary('discarded')],
  ])('deletes the track points on %s, also after a restart', async (_action, closeSummary) => {
    const phone = await finishWalk();
    await phone.restart();
    expect(listKeys(phone, /^track\//).length).toBeGreaterThan(1);

    await closeSummary(phone.services);
    await phone.restart();

    expect([phone.getPhase(), listKeys(phone, /track|currentWalk/)]).toEqual([null, []]);
  });

  it('keeps no destination in the record of a discarded walk', async () => {
    const phone = await finishWalk();

    phone.services.monitor.closeSummary('discarded');
    await phone.wait(0);

    expect(await phone.readStored(WALKS)).toMatchObject([
      { state: 'discarded', destination: null },
    ]);
  });

  it('cannot close a running walk', async () => {
    const phone = await launchPhone();
    await phone.services.starter.startFreeWalk();

    phone.services.monitor.closeSummary('discarded');

    expect(phone.getPhase()).toBe('active');
  });

  it('leaves nothing of its path in the next walk', async () => {
    const phone = await finishWalk();
    phone.services.monitor.closeSummary('discarded');
    await phone.services.starter.startFreeWalk();
    await phone.walkTo(400);
    const expectedPath = phone.getWalk().track.path;

    await phone.restart();

    expect(phone.getWalk().track.path).toEqual(expectedPath);
  });
});

describe('Save', () => {
  it('trims the name', async () => {
    const phone = await finishWalk();

    await phone.services.routes.saveCurrentWalk('  Park ');

    expect(await phone.readStored(ROUTES)).toMatchObject([{ name: 'Park' }]);
  });

  it('accepts the name of another route', async () => {
    const { phone, routes } = await saveRoute();
    await phone.services.starter.startFreeWalk();
    await phone.walkTo(400);
    phone.services.monitor.dispatch({ type: 'finish_requested' });

    await routes.saveCurrentWalk('Park');

    expect(await phone.readStored(ROUTES)).toMatchObject([{ name: 'Park' }, { name: 'Park' }]);
  });

  it('stores one route on a double tap', async () => {
    const phone = await finishWalk();

    await Promise.all([0, 1].map(() => phone.services.routes.saveCurrentWalk('Park')));

    expect(await phone.readStored(ROUTES)).toMatchObject([{ name: 'Park' }]);
  });

  it.each([
    ['a walk under 50 m', 45, 'Park'],
    ['an empty name', 300, '  '],
    ['a name over 40 characters', 300, 'a'.repeat(41)],
  ])('refuses %s', async (_input, distanceM, name) => {
    const phone = await finishWalk(distanceM);

    await expect(phone.services.routes.saveCurrentWalk(name)).rejects.toThrow();

    expect(await phone.readStored(ROUTES)).toEqual([]);
  });

  it('keeps the summary and its track when the write fails', async () => {
    const phone = await finishWalk();
    await phone.wait(0);
    phone.ports.keyValueStore.failure = 'writes';

    await expect(phone.services.routes.saveCurrentWalk('Park')).rejects.toThrow();

    expect(phone.getPhase()).toBe('finished');
    expect(listKeys(phone, /^track\//)).not.toEqual([]);
  });
});

describe('a favourite route', () => {
  it('keeps its new name when it is repeated from an older copy', async () => {
    const { phone, routes, summary } = await saveRoute();
    const route = await routes.readRoute(summary);
    await routes.renameRoute(summary, 'River');
    await phone.walkTo(200);

    await phone.services.starter.repeatRoute(route);
    await phone.wait(0);

    expect(await phone.readStored(ROUTES)).toMatchObject([
      { name: 'River', lastUsedAt: expect.any(String) },
    ]);
  });

  it('is deleted with its path', async () => {
    const { phone, routes, summary } = await saveRoute();

    await routes.deleteRoute(summary);

    expect(listKeys(phone, /^route/)).toEqual([]);
  });

  it('is the guide again after a restart', async () => {
    const { phone, routes, summary } = await saveRoute();
    await phone.walkTo(200);
    await phone.services.starter.repeatRoute(await routes.readRoute(summary));
    const expectedGuide = phone.getWalk().guide;

    await phone.restart();

    expect(phone.getWalk().guide).toEqual(expectedGuide);
  });

  it('that was deleted during its walk continues in free mode after a restart', async () => {
    const { phone, routes, summary } = await saveRoute();
    await phone.walkTo(200);
    await phone.services.starter.repeatRoute(await routes.readRoute(summary));
    await phone.wait(0);
    await routes.deleteRoute(summary);

    await phone.restart();

    expect(phone.getWalk()).toMatchObject({ ending: null, guide: null, destination: null });
  });
});
