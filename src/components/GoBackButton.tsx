// Returns to the previous screen.
import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface GoBackButtonProps {
  variant?: 'filled' | 'floating';
}

export function GoBackButton({ variant }: GoBackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label={t('common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
