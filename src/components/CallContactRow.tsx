// The contact with a button that calls them at once.
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import type { EmergencyContact } from '../domain/records';
import { ContactRow } from './ContactRow';
import { IconButton } from './IconButton';

interface CallContactRowProps {
  contact: EmergencyContact;
}

export function CallContactRow({ contact }: CallContactRowProps) {
  const { t } = useTranslation();
  const { monitor } = useServices();
  const callButton = (
    <IconButton
      icon={PhoneIcon}
      label={t('contact.callName', { name: contact.name })}
      variant="tinted"
      color="accentText"
      onPress={() => monitor.callContact()}
    />
  );
  return <ContactRow contact={contact} accessory={callButton} />;
}
