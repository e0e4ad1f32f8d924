// The state of the contact form, and its validated save.
import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { useServices } from '../context/ServicesContext';
import {
  formatPhoneNumber,
  parseContactForm,
  type ContactForm,
  type ContactFormErrors,
} from '../domain/contactForm';
import { useAsyncAction } from './useAsyncAction';

export function useContactForm(onSaved: () => void) {
  const { profile } = useServices();
  const [initialValues] = useState((): ContactForm => {
    const contact = profile.getContact();
    return {
      name: contact?.name ?? '',
      phone: contact ? formatPhoneNumber(contact.phoneE164) : '',
      relation: contact?.relation ?? '',
    };
  });
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<ContactFormErrors>({});
  const { runAction, hasFailed } = useAsyncAction();

  function getFieldProps(field: keyof ContactForm) {
    return {
      value: values[field],
      onChangeText(text: string) {
        setValues(current => ({ ...current, [field]: text }));
        setErrors(current => ({ ...current, [field]: undefined }));
      },
    };
  }

  function submit() {
    const result = parseContactForm(values);
    if (!result.isValid) return setErrors(result.errors);
    void runAction(async () => {
      await profile.saveContact(result.fields);
      onSaved();
    });
  }

  return {
    values,
    errors,
    getFieldProps,
    submit,
    isEdited: !shallow(values, initialValues),
    hasSaveFailed: hasFailed,
  };
}
