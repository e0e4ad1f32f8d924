// The main flows in Chromium, against the preview. Each must leave the console clean.
import assert from 'node:assert/strict';
import { after, afterEach, before, it } from 'node:test';
import { TEST_CONTACT } from '../test/builders';
import { AppPage } from './AppPage';
import { PreviewBrowser } from './PreviewBrowser';
import { applyVariant, getContextOptions, LARGE_TEXT_VARIANT } from './screenshots/variants';

const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

let browser: PreviewBrowser;

before(async () => {
  browser = await PreviewBrowser.start();
});
after(() => browser.stop());
afterEach(async () => {
  await browser.closePages();
  assert.deepEqual(browser.consoleProblems.splice(0), []);
});

async function openFreshInstall(): Promise<AppPage> {
  return new AppPage(await browser.openPage({ language: 'en' }, { viewport: DESKTOP_VIEWPORT }));
}

async function openHome(): Promise<AppPage> {
  const app = await openFreshInstall();
  await app.loadSampleData();
  return app;
}

/** Opens Home on the smallest phone, in Spanish, with text at 200%. */
async function openHomeWithLargeText(): Promise<AppPage> {
  const page = await browser.openPage({ language: 'es' }, getContextOptions(LARGE_TEXT_VARIANT));
  await applyVariant(page, LARGE_TEXT_VARIANT);
  const app = new AppPage(page, 'es');
  await app.loadSampleData();
  return app;
}

it('shows a newcomer a check-in and its call from one click', async () => {
  const app = await openFreshInstall();

  await app.page.getByRole('button', { name: 'Show a check-in' }).click();
  await app.waitForText('Are you okay?');
  await app.advanceSeconds(30);

  await app.waitForText(/Call to Marta started/);
  assert.deepEqual(await app.run(({ ports }) => ports.dialer.placedCalls), [
    TEST_CONTACT.phoneE164,
  ]);
});

it('opens the dialer with 112 after a hold', async () => {
  const app = await openHome();
  await app.press('Call 112');

  await app.beginHold('Hold to call');
  await app.page.getByText('Dialer opened with 112').waitFor();

  assert.deepEqual(await app.run(({ ports }) => ports.dialer.openedNumbers), ['112']);
});

it('dials nothing after a click on the hold button', async () => {
  const app = await openHome();
  await app.run(preview => void (preview.clockSpeed = 0));

  await app.press('Call 112', 'Hold to call');
  await app.page.waitForTimeout(500);
  await app.advanceSeconds(3);

  assert.deepEqual(await app.run(({ ports }) => ports.dialer.events), []);
});

it('searches, walks, arrives, saves the route and repeats it offline', async () => {
  const app = await openHome();
  await app.press('Take me to');
  await app.type('Address or place', 'Pza. Olavide');
  await app.press('Plaza de Olavide', 'Start');
  await app.move('walk', 300);
  await app.waitForText("You've arrived");
  await app.type('Route name', 'To the square');
  await app.press('Save to favourites', 'Favourite routes');

  await app.run(preview => {
    preview.ports.network.isConnected = false;
    preview.walker.returnToStart();
  });
  await app.advanceSeconds(2);
  await app.press('To the square', 'Repeat');
  await app.phone.getByTestId('guide-line').waitFor({ state: 'attached' });
  await app.advanceSeconds(300);

  assert.equal(
    await app.run(({ services }) => services.monitor.getWalk()?.ending?.cause),
    'arrival',
  );
});

it('walks to the pin that she has dragged', async () => {
  const app = await openHome();
  await app.press('Take me to', 'Calle de Olid 14');
  const searchedLng = await app.run(
    ({ services }) => services.profile.getSettings().recentPlaces[0]?.lng,
  );
  const pin = await app.phone.getByTestId('destination-pin').boundingBox();
  assert.ok(pin && searchedLng);

  await app.page.mouse.move(pin.x, pin.y + pin.height);
  await app.page.mouse.down();
  await app.page.mouse.move(pin.x + 80, pin.y + pin.height, { steps: 4 });
  await app.page.mouse.up();
  await app.press('Start');
  await app.waitForText('Check-ins on');

  const walkLng = await app.run(({ services }) => services.monitor.getWalk()?.destination?.lng);
  assert.ok(
    walkLng && walkLng > searchedLng + 0.0005,
    `Destination lng ${walkLng} has not moved east.`,
  );
});

it('goes from a fresh install through onboarding to a shared photo', async () => {
  const app = await openFreshInstall();
  await app.press(
    'Continue',
    'Allow location',
    'Allow always',
    'Allow notifications',
    'Allow calls',
  );
  await app.type('Name', 'Marta');
  await app.type('Phone number', '612 34 56 78');

  await app.press('Save contact', 'Camera', 'Take photo', 'Share');
  await app.page.getByText('Share sheet opened').waitFor();

  const mimeTypes = await app.run(({ ports }) => ports.sharedFiles.map(file => file.mimeType));
  assert.deepEqual(mimeTypes, ['image/jpeg']);
});

it('keeps the walk running after a double click on Start', async () => {
  const app = await openHome();
  await app.press('Take me to', 'Calle de Olid 14');
  await (await app.findButton('Start')).hover();
  // Stopped timers keep the two clicks within the guard's duration, however slow the machine.
  await app.page.clock.install({ time: 0 });
  await app.page.clock.pauseAt(60_000);

  for (let clickCount = 1; clickCount <= 2; clickCount++) {
    await app.page.mouse.down({ clickCount });
    await app.page.mouse.up({ clickCount });
  }

  assert.equal(await app.run(({ services }) => services.monitor.getWalk()?.ending), null);
});

it('keeps 112 and Finish in view during a walk with large text', async () => {
  const app = await openHomeWithLargeText();

  await app.press('Empezar');

  assert.ok(await app.isButtonInView('Terminar'));
  assert.ok(await app.isButtonInView('Llamar al 112'));
});

it('keeps the answers in view on the prompt with large text', async () => {
  const app = await openHomeWithLargeText();
  await app.press('Empezar');

  await app.move('stop', 125);

  assert.ok(await app.isButtonInView('Estoy bien'));
  assert.ok(await app.isButtonInView('Llamar al 112'));
});

it('keeps the hold button in view on the 112 sheet with large text', async () => {
  const app = await openHomeWithLargeText();

  await app.press('Llamar al 112');
  await app.page.waitForTimeout(1000);

  assert.ok(await app.isButtonInView('Mantén pulsado para llamar'));
});
