import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DeleteButton } from '../../components/DeleteButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useForm } from '../../components/forms/useForm';
import { ListRow } from '../../components/ListRow';
import { formatTimer } from '../../domain/duration';
import { getFormErrors } from '../../domain/formErrors';
import { recordingSchema } from '../../domain/recordingSchema';
import { joinLabels } from '../../i18n/formats';
import { useVoiceStore } from '../../store/voiceStore';

function SavedNotice({ durationSec, stopReason }) {
  const { t } = useTranslation();
  const isStoppedByUser = stopReason === 'stopped';
  const tone = isStoppedByUser ? 'green' : 'amber';

  return (
    <Card tone={tone} hasPadding={false} role="status">
      <ListRow
        icon={isStoppedByUser ? 'check' : 'information-outline'}
        tone={tone}
        title={joinLabels(t('me.voices.saved.title'), formatTimer(durationSec))}
        subtitle={t(`me.voices.saved.${stopReason}`)}
      />
    </Card>
  );
}

/** Names or deletes the stored recording with the route's `id`. A new one comes with its `stopReason`. */
export function RecordingFormScreen({ route }) {
  const { t } = useTranslation();
  const { id, stopReason } = route.params;
  const { recordings, renameRecording, deleteRecording } = useVoiceStore((state) => state);
  const [recording] = useState(() => recordings.find((candidate) => candidate.id === id));
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const form = useForm({
    initialValues: { name: recording.name, speaker: recording.speaker },
    validate: (values) => getFormErrors(recordingSchema, values),
    save: (values) => renameRecording(id, recordingSchema.parse(values)),
  });

  const deleteAndClose = () =>
    form.closeAfterWrite(() => deleteRecording(recording), { message: t('me.voices.delete.done') });

  return (
    <FormScreen
      form={form}
      title={stopReason ? t('me.voices.form.newTitle') : t('me.voices.form.editTitle')}
      headerAction={<DeleteButton onPress={() => setIsDeleteDialogOpen(true)} />}
    >
      {stopReason && <SavedNotice durationSec={recording.durationSec} stopReason={stopReason} />}
      <Card>
        <TextField label={t('me.voices.form.name')} selectTextOnFocus {...form.getFieldProps('name')} />
        <TextField
          label={t('me.voices.form.speaker')}
          hint={t('me.voices.form.speakerHint')}
          {...form.getFieldProps('speaker')}
        />
      </Card>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          title={t('me.voices.delete.title')}
          message={t('me.voices.delete.message')}
          actions={[{ label: t('common.delete'), onPress: deleteAndClose }]}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </FormScreen>
  );
}
