// The page of the contact form, for onboarding and for Settings. It asks before losing an edit.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useContactForm } from '../hooks/useContactForm';
import { useWindowTraits } from '../hooks/useWindowTraits';
import { SPACING } from '../theme/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ConfirmSheet } from './ConfirmSheet';
import { InlineBanner } from './InlineBanner';
import { ScreenLayout } from './ScreenLayout';
import { TextField } from './TextField';

const COUNTRY_PREFIX = /\+|^\D*00/;

interface ContactFormLayoutProps {
  header: ReactNode;
  heading?: ReactNode;
  /** Beside Save. */
  footerButton?: ReactNode;
  /** Below the fields. */
  children?: ReactNode;
  sheet?: ReactNode;
  onSaved: () => void;
}

export function ContactFormLayout({
  header,
  heading,
  footerButton,
  children,
  sheet,
  onSaved,
}: ContactFormLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useServices();
  const { values, errors, getFieldProps, submit, isEdited, hasSaveFailed } =
    useContactForm(onSaved);
  const phoneInputRef = useRef<TextInput>(null);
  const [initialContact] = useState(() => profile.getContact());
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  // On a short screen the introduction gives its room to the error messages.
  const { hasLargeText, isShort } = useWindowTraits();
  const hasErrors = Object.values(errors).some(Boolean);

  usePreventRemove(isEdited, ({ data }) => {
    const isSavedOrDeleted = profile.getContact() !== initialContact;
    if (isSavedOrDeleted) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  const discardSheet = pendingAction && (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
  const footer = (
    <>
      {hasSaveFailed && <InlineBanner tone="danger" message={t('storage.saveFailed')} />}
      <ButtonRow>
        {footerButton}
        <ActionButton label={t('contact.save')} onPress={submit} />
      </ButtonRow>
    </>
  );
  return (
    <ScreenLayout header={header} footer={!hasLargeText && footer} sheet={discardSheet ?? sheet}>
      {heading}
      {!(isShort && hasErrors) && <AppText color="textSecondary">{t('contact.message')}</AppText>}
      <View style={styles.fields}>
        <TextField
          {...getFieldProps('name')}
          label={t('contact.name')}
          error={errors.name && t(`contact.error.name.${errors.name}`)}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('phone')}
          ref={phoneInputRef}
          label={t('contact.phone')}
          prefix={COUNTRY_PREFIX.test(values.phone) ? undefined : t('contact.defaultCountry')}
          hint={t('contact.phoneHint')}
          error={errors.phone && t(`contact.error.phone.${errors.phone}`)}
          autoComplete="tel"
          inputMode="tel"
        />
        <TextField
          {...getFieldProps('relation')}
          label={t('contact.relation')}
          labelNote={t('contact.optional')}
          error={errors.relation && t(`contact.error.relation.${errors.relation}`)}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </View>
      {/* With large text, a fixed footer would leave no room for a field above the keyboard. */}
      {hasLargeText && footer}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: SPACING.gutter, marginTop: SPACING.sm },
});
