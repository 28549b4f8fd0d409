import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Illustration } from '../../components/Illustration';
import { useServices } from '../../context/ServicesContext';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';

/** Explains why there is no recording. `problem` is 'denied', 'noStorage', 'failed' or 'empty'. */
export function RecordingProblemDialog({ problem, isNight, onClose }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();

  function openSettings() {
    onClose();
    linkOpener.openAppSettings();
  }

  return (
    <Dialog title={t(`me.voices.problems.${problem}.title`)} isNight={isNight} onClose={onClose}>
      <Illustration source={SPOT_IMAGES.microphoneOff} size={120} style={styles.illustration} />
      <AppText color={isNight ? 'night' : 'secondary'} isCentered>
        {t(`me.voices.problems.${problem}.message`)}
      </AppText>
      {problem === 'denied' && (
        <Button
          {...(isNight && { variant: 'secondary', tone: 'night' })}
          icon="cog-outline"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
});
