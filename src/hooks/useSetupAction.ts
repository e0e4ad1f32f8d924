// The button that fixes a phone setup item.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { isRequestable, type FixableItemId } from '../services/PhoneSetupService';

export function useSetupAction(id: FixableItemId | 'contact') {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phoneSetup } = useServices();
  const canRequest = useStore(phoneSetup.store, setup => isRequestable(setup, id));

  if (id === 'contact') {
    return { label: t('contact.add'), onPress: () => navigation.navigate('ContactEdit') };
  }
  return {
    label: t(canRequest ? 'common.allow' : 'common.openSettings'),
    onPress: () => void phoneSetup.fixItem(id),
  };
}
