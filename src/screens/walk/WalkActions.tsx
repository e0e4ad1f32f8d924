// The walk's shortcuts: call the contact, pause or resume, and the camera.
import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import PauseIcon from 'lucide-react-native/icons/pause';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PlayIcon from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { useServices } from '../../context/ServicesContext';
import { useContact } from '../../hooks/useProfile';
import { useWalk } from '../../hooks/useWalk';

/** A longer name would push the other shortcuts onto a second line. */
const MAX_SHOWN_NAME_LENGTH = 7;
const SHORTCUT_PROPS = { variant: 'tinted', size: 'compact' } as const;

interface WalkActionsProps {
  onPausePress: () => void;
}

export function WalkActions({ onPausePress }: WalkActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { monitor } = useServices();
  const contact = useContact();
  const isPaused = useWalk(walk => walk.pauseEndsAtMs !== null);

  return (
    <ButtonRow>
      {contact && (
        <ActionButton
          {...SHORTCUT_PROPS}
          icon={PhoneIcon}
          label={contact.name.length > MAX_SHOWN_NAME_LENGTH ? t('contact.call') : contact.name}
          spokenLabel={t('contact.callName', { name: contact.name })}
          onPress={() => monitor.callContact()}
        />
      )}
      {isPaused ? (
        <ActionButton
          {...SHORTCUT_PROPS}
          icon={PlayIcon}
          label={t('walk.resume')}
          onPress={() => monitor.dispatch({ type: 'resume_requested' })}
        />
      ) : (
        <ActionButton
          {...SHORTCUT_PROPS}
          icon={PauseIcon}
          label={t('walk.pause')}
          onPress={onPausePress}
        />
      )}
      <ActionButton
        {...SHORTCUT_PROPS}
        icon={CameraIcon}
        label={t('camera.title')}
        onPress={() => navigation.navigate('Camera')}
      />
    </ButtonRow>
  );
}
