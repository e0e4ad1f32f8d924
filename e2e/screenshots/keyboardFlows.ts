// Each form in the height that an open keyboard leaves.
import type { AppPage } from '../AppPage';
import type { Flow } from './flows';

const KEYBOARD_HEIGHT_RATIO = 0.4;

async function captureAboveKeyboard(
  app: AppPage,
  fieldLabel: string,
  capture: () => Promise<void>,
): Promise<void> {
  const viewport = app.page.viewportSize();
  if (!viewport) throw new Error('captureAboveKeyboard requires a fixed viewport.');
  const height = Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO));
  await app.page.setViewportSize({ ...viewport, height });
  await app.phone.getByRole('textbox', { name: fieldLabel }).click();
  await capture();
  await app.page.setViewportSize(viewport);
}

export const KEYBOARD_FLOWS: Flow[] = [
  {
    name: 'keyboard',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.press(t('home.settings'), 'Marta');
      await captureAboveKeyboard(app, t('contact.phone'), () => capture('1-contact'));
      await app.press(t('common.back'), t('privacy.title'));
      await app.type(t('privacy.server'), 'search.example.org');
      await captureAboveKeyboard(app, t('privacy.server'), () => capture('2-server'));
      await app.press(t('common.back'), t('common.back'), t('home.takeMeTo'));
      await app.type(t('search.placeholder'), 'plaza');
      await app.advanceSeconds(1);
      await captureAboveKeyboard(app, t('search.placeholder'), () => capture('3-search'));
      await app.press('Plaza de Olavide', t('home.start'));
      await app.move('walk', 300);
      await captureAboveKeyboard(app, t('routes.name'), () => capture('4-summary'));
    },
  },
];
