import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

/** The delete action in a screen's bar. It takes the props of `IconButton`. */
export function DeleteButton(buttonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-can-outline"
      variant="round"
      tone="coral"
      label={t('common.delete')}
      {...buttonProps}
    />
  );
}
