// The state of the search server's field, and its validated save.
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { parseServerUrl, type ServerUrlError } from '../../domain/serverUrl';

export function useSearchServerForm() {
  const { profile } = useServices();
  const [text, setText] = useState(profile.getSettings().geocoderUrl ?? '');
  const [status, setStatus] = useState<'unchanged' | 'edited' | 'saved' | ServerUrlError>(
    'unchanged',
  );

  function changeText(nextText: string) {
    setText(nextText);
    setStatus('edited');
  }

  /** An empty field selects the default server. */
  function submit() {
    const result = text.trim() === '' ? null : parseServerUrl(text);
    if (result && !result.isValid) return setStatus(result.error);
    profile.updateSettings({ geocoderUrl: result?.url ?? null });
    setText(result?.url ?? '');
    setStatus('saved');
  }

  const error = status === 'invalid' || status === 'not_https' ? status : null;
  return { text, status, error, changeText, submit };
}
