// Onboarding, launch, Home, 112 and Settings.
import type { Flow } from './flows';

export const SETUP_FLOWS: Flow[] = [
  {
    name: 'onboarding',
    async run(app, capture) {
      const { t } = app;
      await capture('1-welcome');
      await app.press(t('common.continue'));
      await capture('2-location');
      await app.press(t('onboarding.permission.location.action'), t('onboarding.notNow'));
      await capture('3-always-refused');
      await app.press(t('common.continue'));
      await capture('4-notifications');
      await app.press(t('onboarding.permission.notifications.action'));
      await capture('5-phone');
      await app.press(t('onboarding.permission.phone.action'));
      await capture('6-contact');
      await app.type(t('contact.phone'), '112');
      await app.press(t('contact.save'));
      await capture('7-contact-errors');
      await app.press(t('contact.skip'));
      await capture('8-home-no-contact');
      await app.press(t('routes.title'));
      await capture('9-routes-empty');
      await app.press(t('common.back'), t('home.takeMeTo'));
      await capture('10-search-empty');
      await app.press(t('common.back'), t('home.settings'));
      await capture('11-settings-no-contact');
      await app.press(t('history.title'));
      await capture('12-history-empty');
      await app.press(t('common.back'), t('media.title'));
      await capture('13-gallery-empty');
    },
  },
  {
    name: 'home',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await capture('1-ready');
      await app.press(t('emergency.call'));
      await capture('2-112');
      await app.run(({ ports }) => void (ports.dialer.isOpenDialerFailing = true));
      await app.beginHold(t('emergency.hold'));
      await capture('3-112-holding');
      await app.advanceSeconds(2);
      await app.page.mouse.up();
      await capture('4-112-failed');
      await app.press(t('common.cancel'));
      await app.run(({ ports, services }) => {
        ports.permissionClient.statuses.location = 'blocked';
        return services.phoneSetup.refresh();
      });
      await capture('5-location-denied');
      await app.run(({ ports, services }) => {
        ports.permissionClient.statuses.location = 'granted';
        ports.permissionClient.statuses.notifications = 'blocked';
        ports.permissionClient.statuses.backgroundLocation = 'denied';
        ports.deviceStatus.switches.isAirplaneModeOn = true;
        ports.deviceStatus.switches.isBatterySaverOn = true;
        services.monitor.callContact();
        return services.phoneSetup.refresh();
      });
      await capture('6-problems');
      await app.press(t('setup.review'));
      await capture('7-phone-setup-problems');
    },
  },
  {
    name: 'launch',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.run(({ ports }) => void (ports.keyValueStore.failure = 'reads'));
      await app.press(t('routes.title'));
      await capture('1-list-failed');
      await app.run(preview => preview.relaunch());
      await capture('2-failed');
      await app.run(({ ports }) => {
        ports.keyValueStore.failure = null;
        ports.keyValueStore.entries.set('contact', '{');
      });
      await app.press(t('common.retry'));
      await capture('3-damaged-record');
      await app.run(({ ports }) => void (ports.keyValueStore.failure = 'hang'));
      await app.press(t('routes.title'));
      await capture('4-list-loading');
      await app.run(preview => void preview.relaunch());
      await capture('5-loading');
      await app.run(async preview => {
        preview.ports.keyValueStore.failure = null;
        preview.ports.surfaces.MapSurface = () => {
          throw new Error('The screenshot of the crash screen needs this render to fail.');
        };
        await preview.relaunch();
      });
      await app.press(t('home.takeMeTo'));
      await capture('6-crash');
    },
  },
  {
    name: 'settings',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.press(t('home.settings'));
      await capture('1-main');
      await app.press('Marta');
      await capture('2-contact');
      await app.press(t('contact.delete'));
      await capture('3-contact-delete');
      await app.press(t('common.cancel'));
      await app.type(t('contact.name'), 'Lucía');
      await app.press(t('common.back'));
      await capture('4-contact-discard');
      await app.press(t('common.discard'), t('setup.title'));
      await capture('5-phone-setup');
      await app.press(t('common.back'), t('practice.title'), t('practice.start'));
      await capture('6-practice-prompt');
      await app.press(t('checkIn.confirmOk'));
      await capture('7-practice');
      await app.press(t('common.back'), t('history.title'));
      await capture('8-history');
      await app.press(t('common.back'), t('privacy.title'));
      await capture('9-privacy');
      await app.type(t('privacy.server'), 'http://example.org');
      await app.press(t('privacy.saveServer'), t('privacy.deleteAll'));
      await capture('10-privacy-delete');
    },
  },
];
