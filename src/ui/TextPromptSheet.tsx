import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/useErrorText';
import { Button } from './Button';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptSheetProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'variant' | 'keyboardType' | 'secureTextEntry' | 'multiline'
> {
  title: string;
  message?: string;
  initialValue?: string;
  submitLabel?: string;
  isEmptyAllowed?: boolean;
  /** Returns the error text for an invalid value. */
  validate?: (text: string) => string | undefined;
  /** The sheet closes when this succeeds. When it throws, the sheet shows the error and keeps the text. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one text value. Mount it to open it. */
export function TextPromptSheet({
  title,
  message,
  initialValue = '',
  submitLabel,
  isEmptyAllowed = false,
  validate,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: TextPromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [text, setText] = useState(initialValue);
  const [errorText, setErrorText] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before `isSubmitting` disables the button.
  const hasSubmitted = useRef(false);

  async function submitText(): Promise<void> {
    const validationError = !isEmptyAllowed && text.trim() === '' ? t('valueRequired') : validate?.(text);
    setErrorText(validationError);
    if (validationError !== undefined || hasSubmitted.current) return;
    hasSubmitted.current = true;
    setIsSubmitting(true);
    try {
      await onSubmit(text);
      onClose();
    } catch (error) {
      hasSubmitted.current = false;
      setErrorText(getErrorText(error));
    }
    setIsSubmitting(false);
  }

  return (
    <Sheet
      title={title}
      closeButton="cancel"
      hasUnsavedChanges={text !== initialValue}
      onClose={onClose}
      footer={<Button label={submitLabel ?? t('save')} isLoading={isSubmitting} onPress={submitText} />}
    >
      <Section label={fieldProps.label} footer={message}>
        <TextField
          autoFocus
          value={text}
          error={errorText}
          onChangeText={setText}
          onSubmitEditing={submitText}
          {...fieldProps}
        />
      </Section>
      {children}
    </Sheet>
  );
}
