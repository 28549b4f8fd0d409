import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before an action. Each of `actions` is `{ label, onPress }`; the dialog closes before it runs. */
export function ConfirmDialog({ title, message, actions, tone = 'coral', cancelLabel, onClose }) {
  const { t } = useTranslation();

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      {actions.map((action) => (
        <Button key={action.label} label={action.label} tone={tone} onPress={() => runAction(action)} />
      ))}
      <Button variant="secondary" tone="grey" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
