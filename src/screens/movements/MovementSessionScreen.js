import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DeleteButton } from '../../components/DeleteButton';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useMovementStore } from '../../store/movementStore';
import { useTryWrite } from '../../store/useTryWrite';
import { SessionTimer } from './SessionTimer';
import { TapTarget } from './TapTarget';

export function MovementSessionScreen({ navigation }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const { activeSession, addTap, undoTap, finishSession, discardSession } = useMovementStore(
    (state) => state,
  );
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  async function closeAfterWrite(write, toastOptions) {
    if (await tryWrite(write, toastOptions)) navigation.popTo('Movements');
  }

  const finishAt = (instant) =>
    closeAfterWrite(() => finishSession(instant), { message: t('me.movements.saved') });

  // The session has ended and the screen is closing.
  if (!activeSession) return <Screen title={t('me.movements.title')} />;

  return (
    <Screen
      title={t('me.movements.title')}
      headerAction={
        <DeleteButton label={t('me.movements.discard.action')} onPress={() => setIsDiscardDialogOpen(true)} />
      }
      footer={<Button icon="check" label={t('me.movements.finish')} onPress={() => finishAt()} />}
    >
      <SessionTimer session={activeSession} onFinishAt={finishAt} />
      <View style={styles.counter}>
        <TapTarget count={activeSession.tapTimes.length} onPress={() => tryWrite(addTap)} />
        <Button
          variant="pill"
          icon="undo"
          label={t('me.movements.undoTap')}
          disabled={activeSession.tapTimes.length === 0}
          onPress={() => tryWrite(undoTap)}
        />
      </View>
      <Footnote>{t('me.movements.note')}</Footnote>
      {isDiscardDialogOpen && (
        <ConfirmDialog
          title={t('me.movements.discard.title')}
          message={t('me.movements.discard.message')}
          actions={[{ label: t('common.discard.confirm'), onPress: () => closeAfterWrite(discardSession) }]}
          cancelLabel={t('me.movements.discard.cancel')}
          onClose={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.md,
  },
});
