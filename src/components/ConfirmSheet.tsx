// Asks before an action that cannot be undone. A native alert would cover the check-in prompt.
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { ActionButton } from './ActionButton';
import { InlineBanner } from './InlineBanner';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If it rejects, the sheet stays open and says that the deletion failed. */
  onConfirm: () => void | Promise<void>;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { runAction, hasFailed } = useAsyncAction();
  return (
    <ModalSheet title={title} message={message} onClose={onCancel}>
      {hasFailed && <InlineBanner tone="danger" message={t('storage.deleteFailed')} />}
      <ActionButton
        variant="destructive"
        label={confirmLabel}
        onPress={() => runAction(async () => onConfirm())}
      />
      <ActionButton
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </ModalSheet>
  );
}
