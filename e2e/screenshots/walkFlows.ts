// The walk, its check-ins and its escalations.
import type { Flow } from './flows';

export const WALK_FLOWS: Flow[] = [
  {
    name: 'walk',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.press(t('home.start'));
      await capture('1-waiting');
      await app.move('walk', 200);
      await capture('2-free');
      await app.press(t('walk.pause'));
      await capture('3-pause-sheet');
      await app.press(t('walk.pauseMinutes', { minutes: 5 }));
      await app.advanceSeconds(10);
      await capture('4-paused');
      await app.press(t('walk.resume'));
      await app.move('stop', 128);
      await capture('5-prompt');
      await app.advanceSeconds(25);
      await capture('6-called');
      await app.press(t('checkIn.confirmOk'));
      await app.run(({ walker }) => void (walker.hasGps = false));
      await app.advanceSeconds(45);
      await capture('7-gps-lost');
      await app.run(preview => preview.relaunch());
      await capture('8-recovered');
      await app.run(({ ports }) => ports.hardwareBack.press());
      await capture('9-back');
      await app.press(t('walk.finish'));
      await capture('10-summary');
    },
  },
  {
    name: 'alone',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.run(({ services }) => services.profile.deleteContact());
      await app.press(t('home.start'));
      await app.advanceSeconds(10);
      await capture('1-walk');
      await app.advanceSeconds(118);
      await capture('2-prompt');
      await app.advanceSeconds(25);
      await capture('3-112');
      await app.press(t('common.cancel'));
      await capture('4-escalation');
      await app.press(t('walk.finish'));
      await capture('5-too-short');
    },
  },
  {
    name: 'long-name',
    async run(app, capture) {
      const { t } = app;
      await app.loadSampleData();
      await app.run(({ services }) =>
        services.profile.saveContact({
          name: 'María de los Ángeles Fernández-Villaverde Ruiz',
          phoneE164: '+447400123456',
          relation: 'Compañera de piso',
        }),
      );
      await capture('1-home');
      await app.press(t('home.walkHome'));
      await app.move('walk', 60);
      await capture('2-walk');
      await app.run(({ ports }) => void (ports.dialer.isInCall = true));
      await app.move('stop', 160);
      await capture('3-in-call');
      await app.run(({ ports }) => {
        ports.dialer.isInCall = false;
        ports.deviceStatus.switches.isAirplaneModeOn = true;
      });
      await app.advanceSeconds(2);
      await capture('4-not-called');
      await app.press(t('emergency.call'));
      await app.beginHold(t('emergency.hold'));
      await app.page.waitForTimeout(200);
      await app.advanceSeconds(2);
      await app.page.mouse.up();
      await capture('5-after-112');
    },
  },
  {
    name: 'iphone',
    platform: 'ios',
    async run(app, capture) {
      const { t } = app;
      await capture('1-welcome');
      await app.loadSampleData();
      await app.press(t('home.start'));
      await app.advanceSeconds(10);
      await capture('2-walk');
      await app.press(t('walk.checkInsOn'), t('setup.title'));
      await capture('3-phone-setup');
      await app.advanceSeconds(115);
      await capture('4-prompt');
      await app.advanceSeconds(30);
      await capture('5-escalation');
    },
  },
];
