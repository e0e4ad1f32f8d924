// The emergency contact, as a card with their initial.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { formatPhoneNumber } from '../domain/contactForm';
import type { EmergencyContact } from '../domain/records';
import { RADIUS } from '../theme/metrics';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

interface ContactRowProps {
  contact: EmergencyContact;
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ContactRow({ contact, accessory, onPress }: ContactRowProps) {
  const { palette } = useAppearance();
  const [initial = ''] = Array.from(contact.name);
  const phoneNumber = formatPhoneNumber(contact.phoneE164).replace(/ /g, '\u00A0');
  const detail = [contact.relation, phoneNumber].filter(Boolean).join(' · ');
  const avatar = (
    <View aria-hidden style={[styles.avatar, { backgroundColor: palette.accentTint }]}>
      <AppText variant="header" color="accentText">
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
  return (
    <ListRow
      variant="card"
      leading={avatar}
      title={contact.name}
      details={[detail]}
      accessory={accessory}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
