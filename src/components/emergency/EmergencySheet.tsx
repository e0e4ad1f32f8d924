// The "Call 112?" confirmation, above everything else.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useWindowTraits } from '../../hooks/useWindowTraits';
import { ActionButton } from '../ActionButton';
import { InlineBanner } from '../InlineBanner';
import { ModalSheet } from '../ModalSheet';
import { HoldButton } from './HoldButton';
import { PositionCard } from './PositionCard';

export function EmergencySheet() {
  const { t } = useTranslation();
  const { emergency } = useServices();
  const isInForeground = useIsInForeground();
  const hasDialerFailed = useStore(emergency.store, sheet => sheet.hasDialerFailed);
  // Large text would push the hold button out of view, so the position follows it there.
  const { hasLargeText } = useWindowTraits();
  const handleClose = () => emergency.closeSheet();

  // The backdrop covers the 112 button, where the second tap of a double tap lands.
  return (
    <ModalSheet
      title={t('emergency.title')}
      message={t('emergency.message')}
      onClose={handleClose}
      closesOnBackdropPress={false}
    >
      {hasDialerFailed && <InlineBanner tone="danger" message={t('emergency.dialerFailed')} />}
      {!hasLargeText && <PositionCard />}
      {/* Leaving the app ends a hold with no release event, so the button starts afresh. */}
      <HoldButton key={String(isInForeground)} />
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={handleClose} />
      {hasLargeText && <PositionCard />}
    </ModalSheet>
  );
}
