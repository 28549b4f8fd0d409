import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/forms/TextField';
import { foldSpelling } from '../../domain/textFolding';
import { useDeleteAllData } from '../../store/dataDeletionStore';

/** Deletes everything after the user types the confirmation word of the current language. */
export function DeleteAllDialog({ onClose }) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState(null);
  const word = t('settings.deleteAll.word');

  function confirmDeletion() {
    if (foldSpelling(typedText) === foldSpelling(word))
      deleteAllData().catch(() => setError(t('settings.deleteAll.failed')));
    else setError(t('settings.deleteAll.mismatch', { word }));
  }

  return (
    <Dialog
      title={t('settings.deleteAll.question')}
      message={t('settings.deleteAll.message')}
      onClose={onClose}
    >
      <TextField
        label={t('settings.deleteAll.prompt', { word })}
        value={typedText}
        error={error}
        autoCapitalize="none"
        onChange={setTypedText}
      />
      <Button tone="coral" label={t('settings.deleteAll.confirm')} onPress={confirmDeletion} />
      <Button variant="secondary" tone="grey" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
