import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoVoiceNote } from '../../components/content/SpeakButton';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useSpeech } from '../../store/useSpeech';

/** Shows the route's `german` sentence in large type, to hold up to staff. */
export function PhraseScreen({ route }) {
  const { german, translation } = route.params;
  const { t } = useTranslation();
  const speech = useSpeech('de');
  const footer =
    speech.status === 'speaking' ? (
      <Button icon="stop" label={t('common.stop')} onPress={speech.stop} />
    ) : (
      <Button icon="volume-high" label={t('common.phrase.listen')} onPress={() => speech.speak(german)} />
    );

  return (
    <Screen title={t('common.phrase.caption')} footer={footer}>
      <Card style={styles.card}>
        <AppText variant="title" isGerman isCentered maxFontSizeMultiplier={1.2}>
          {german}
        </AppText>
        {translation !== german && (
          <AppText color="secondary" isCentered>
            {translation}
          </AppText>
        )}
        <NoVoiceNote speech={speech} isCentered />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
