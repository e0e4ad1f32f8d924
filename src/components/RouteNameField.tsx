// The name of a favourite route, with its character count and error.
import { useTranslation } from 'react-i18next';
import { countCharacters, type NameError } from '../domain/text';
import { MAX_ROUTE_NAME_LENGTH } from '../domain/thresholds';
import { TextField } from './TextField';

interface RouteNameFieldProps {
  value: string;
  error: NameError | null;
  onChangeText: (text: string) => void;
}

export function RouteNameField({ value, error, onChangeText }: RouteNameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('routes.name')}
      value={value}
      onChangeText={onChangeText}
      suffix={`${countCharacters(value)}/${MAX_ROUTE_NAME_LENGTH}`}
      error={error ? t(`routes.nameError.${error}`) : undefined}
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}
