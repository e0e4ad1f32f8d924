import { launchPhone, startCheckIn } from '../TestPhone';

describe('a change of language', () => {
  it('reaches the task, the check-in and the scheduled notification at once', async () => {
    const { services, ports } = await startCheckIn();

    services.profile.updateSettings({ language: 'es' });

    const t = services.i18n.getFixedT('es');
    expect([
      ports.backgroundTask.text.title,
      ports.notifier.visible.get('check_in').title,
      ports.notifier.scheduled.get('monitoring_stopped').text.title,
    ]).toEqual([t('notification.walkInProgress'), '¿Estás bien?', t('notification.stoppedTitle')]);
  });

  it('is stored, and overrides the language of the phone', async () => {
    const phone = await launchPhone({ languageCodes: ['en'] });
    phone.services.profile.updateSettings({ language: 'es' });

    await phone.restart();

    expect(phone.services.i18n.language).toBe('es');
  });
});
