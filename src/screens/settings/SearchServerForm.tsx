// Changes the server that the destination search asks.
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { InlineBanner } from '../../components/InlineBanner';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { parseServerUrl, type ServerUrlError } from '../../domain/serverUrl';

export function SearchServerForm() {
  const { t } = useTranslation();
  const { profile, defaultGeocoderUrl } = useServices();
  const [text, setText] = useState(profile.getSettings().geocoderUrl ?? '');
  const [status, setStatus] = useState<'unchanged' | 'edited' | 'saved' | ServerUrlError>(
    'unchanged',
  );

  function handleChangeText(nextText: string) {
    setText(nextText);
    setStatus('edited');
  }

  function handleSave() {
    const result = text.trim() === '' ? null : parseServerUrl(text);
    if (result && !result.isValid) return setStatus(result.error);
    profile.updateSettings({ geocoderUrl: result?.url ?? null });
    setText(result?.url ?? '');
    setStatus('saved');
  }

  return (
    <>
      <TextField
        label={t('privacy.server')}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
        placeholder={defaultGeocoderUrl}
        hint={t('privacy.serverHint')}
        error={
          status === 'invalid' || status === 'not_https'
            ? t(`privacy.serverError.${status}`)
            : undefined
        }
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        inputMode="url"
      />
      {status === 'edited' && (
        <ActionButton variant="tinted" label={t('privacy.saveServer')} onPress={handleSave} />
      )}
      {status === 'saved' && (
        <InlineBanner tone="success" icon={CircleCheckIcon} message={t('privacy.serverSaved')} />
      )}
    </>
  );
}
