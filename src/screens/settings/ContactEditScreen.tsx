// Adds, changes or deletes the emergency contact.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ContactFormLayout } from '../../components/ContactFormLayout';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/types';

export function ContactEditScreen({ navigation }: ScreenProps<'ContactEdit'>) {
  const { t } = useTranslation();
  const { profile } = useServices();
  const [hadContact] = useState(() => profile.getContact() !== null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function handleDelete() {
    await profile.deleteContact();
    navigation.goBack();
  }

  return (
    <ContactFormLayout
      header={<TitleHeader title={t('contact.title')} />}
      sheet={
        isConfirmingDelete && (
          <ConfirmSheet
            title={t('contact.deleteTitle')}
            message={t('contact.deleteMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={handleDelete}
            onCancel={() => setIsConfirmingDelete(false)}
          />
        )
      }
      onSaved={navigation.goBack}
    >
      {hadContact && (
        <ActionButton
          variant="destructive"
          label={t('contact.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </ContactFormLayout>
  );
}
