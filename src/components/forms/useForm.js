import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../store/overlayStore';
import { useTryWrite } from '../../store/useTryWrite';

/**
 * The state of a `FormScreen`. `validate(values)` returns `{ [field]: { key, ...parameters } }`, where `key`
 * names a string in `common.errors` or is a full string key. `save(values)` runs at most once successfully,
 * then the screen closes and shows `savedMessage`. If it throws, the form shows a message and keeps its values.
 */
export function useForm({ initialValues, validate, save, savedMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const tryWrite = useTryWrite();
  const isClosingRef = useRef(false);

  /** Runs `write` and closes the screen without asking about unsaved changes. */
  async function closeAfterWrite(write, toastOptions) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    isClosingRef.current = await tryWrite(write, toastOptions);
    if (isClosingRef.current) navigation.goBack();
  }

  const saveAndClose = (values) => closeAfterWrite(() => save(values), { message: savedMessage });
  const formik = useFormik({ initialValues, validate, onSubmit: saveAndClose });

  /** Saves valid values at once, because formik's submission renders the whole form three more times. */
  async function submit() {
    const hasErrors = Object.keys(validate?.(formik.values) ?? {}).length > 0;
    if (!hasErrors) return saveAndClose(formik.values);
    await formik.submitForm();
    showToast({ message: t('common.errors.checkFields') });
  }

  /** Returns the message for `field`, from the first attempt to save onwards. */
  function getError(field) {
    const error = formik.submitCount > 0 && formik.errors[field];
    if (!error) return undefined;
    return t(error.key.includes('.') ? error.key : `common.errors.${error.key}`, error);
  }

  const setValues = (changes) => formik.setValues((values) => ({ ...values, ...changes }));

  return {
    values: formik.values,
    isSubmitted: formik.submitCount > 0,
    isDirty: formik.dirty,
    isClosingRef,
    setValues,
    submit,
    closeAfterWrite,
    getFieldProps: (field) => ({
      value: formik.values[field],
      error: getError(field),
      onChange: (value) => setValues({ [field]: value }),
    }),
  };
}
