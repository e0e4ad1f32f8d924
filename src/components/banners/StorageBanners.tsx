// Reports records that could not be written or read.
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { InlineBanner } from '../InlineBanner';

export function StorageBanners() {
  const { t } = useTranslation();
  const { records } = useServices();
  const { hasWriteFailure, readProblem } = useStore(records.store);
  return (
    <>
      {hasWriteFailure && <InlineBanner message={t('storage.writeFailure')} />}
      {readProblem && (
        <InlineBanner
          message={t(`storage.readProblem.${readProblem}`)}
          onDismiss={() => records.dismissReadProblem()}
        />
      )}
    </>
  );
}
