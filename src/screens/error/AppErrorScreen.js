import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces the whole app. `reason` is 'database' or 'crash'. Retrying deletes nothing. */
export function AppErrorScreen({ reason, onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen footer={<Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />}>
      <View style={styles.center} role="alert">
        <EmptyState
          spot="error"
          title={t(`common.appError.${reason}.title`)}
          message={t(`common.appError.${reason}.message`)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
