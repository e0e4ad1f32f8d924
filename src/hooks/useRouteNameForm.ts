// The state of a route name field, and its validated save.
import { useState } from 'react';
import { parseName, type NameError } from '../domain/text';
import { MAX_ROUTE_NAME_LENGTH } from '../domain/thresholds';
import { useAsyncAction } from './useAsyncAction';

export function useRouteNameForm(initialName: string, saveName: (name: string) => Promise<void>) {
  const [value, setValue] = useState(initialName);
  const [error, setError] = useState<NameError | null>(null);
  const { runAction, hasFailed, clearFailure } = useAsyncAction();

  function handleChangeText(text: string) {
    setValue(text);
    setError(null);
  }

  function submit() {
    const result = parseName(value, MAX_ROUTE_NAME_LENGTH);
    if (result.isValid) void runAction(() => saveName(result.name));
    else setError(result.error);
  }

  function reset() {
    handleChangeText(initialName);
    clearFailure();
  }

  return {
    fieldProps: { value, error, onChangeText: handleChangeText },
    submit,
    reset,
    hasSaveFailed: hasFailed,
  };
}
