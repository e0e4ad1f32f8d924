// The search, the walk to a place, its summary and the favourite routes.
import type { Flow } from './flows';

export const ROUTE_FLOWS: Flow[] = [
  {
    name: 'search',
    async run(app, capture) {
      const { t } = app;
      async function search(query: string) {
        await app.type(t('search.placeholder'), query);
        await app.advanceSeconds(1);
      }
      await app.loadSampleData();
      await app.press(t('home.takeMeTo'));
      await capture('1-idle');
      await app.type(t('search.placeholder'), 'zzz');
      await capture('2-unsent');
      await app.advanceSeconds(1);
      await capture('3-none');
      await app.run(({ ports }) => void (ports.geocoder.mode = 'slow'));
      await search('plaza');
      await capture('4-searching');
      await app.run(({ ports }) => void (ports.geocoder.mode = 'failing'));
      await search('mayor');
      await capture('5-offline');
      await app.run(({ ports }) => void (ports.geocoder.mode = 'busy'));
      await search('atocha');
      await capture('6-busy');
      await app.run(({ ports }) => void (ports.geocoder.mode = 'normal'));
      await search('puerta');
      await app.press('Puerta del Sol', t('home.start'));
      await capture('7-already-there');
      await search('plaza');
      await app.press('Plaza de Olavide');
      await capture('8-selected');
      await app.press(t('home.start'));
      await app.move('walk', 110);
      await capture('9-walk');
      await app.advanceSeconds(180);
      await capture('10-arrived');
      await app.type(t('routes.name'), '');
      await app.press(t('summary.save'));
      await capture('11-name-error');
    },
  },
  {
    name: 'routes',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.press(t('routes.title'));
      await capture('1-list');
      await app.press('Park loop');
      await capture('2-detail');
      await app.press(t('routes.rename'));
      await capture('3-rename');
      await app.press(t('common.cancel'), t('common.delete'));
      await capture('4-delete');
      await app.press(t('common.cancel'), t('routes.repeat'));
      await app.move('walk', 300);
      await capture('5-repeat');
      await app.run(preview => {
        preview.ports.surfaces.MapSurface = null;
        return preview.relaunch();
      });
      await app.advanceSeconds(10);
      await capture('6-no-map-key');
      await app.run(preview => {
        preview.ports.clock.shiftWallTime(2 * 3_600_000);
        return preview.relaunch();
      });
      await capture('7-interrupted');
    },
  },
];
