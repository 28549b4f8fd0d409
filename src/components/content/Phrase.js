import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSpeech } from '../../store/useSpeech';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsSingleColumn } from '../windowLayout';
import { NoVoiceNote, SpeakButton } from './SpeakButton';

/** A German sentence with its translation, which can be played and shown full screen. Put it in a `Card`. */
export function Phrase({ german, translation, hasCaption = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speech = useSpeech('de');
  const isSingleColumn = useIsSingleColumn();

  return (
    <View style={isSingleColumn ? styles.column : styles.row}>
      <View style={[styles.texts, !isSingleColumn && styles.fill]}>
        {hasCaption && (
          <AppText variant="caption" color="secondary">
            {t('common.phrase.caption')}
          </AppText>
        )}
        <AppText variant="label" isGerman>
          {german}
        </AppText>
        {translation !== german && (
          <AppText variant="small" color="secondary">
            {translation}
          </AppText>
        )}
        <NoVoiceNote speech={speech} />
      </View>
      <View style={[styles.actions, isSingleColumn && styles.actionLine]}>
        <SpeakButton speech={speech} text={german} />
        <IconButton
          icon="arrow-expand"
          label={t('common.phrase.showFullScreen')}
          variant="tile"
          tone="grey"
          onPress={() => navigation.navigate('Phrase', { german, translation })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.sm },
  fill: { flex: 1 },
  texts: { gap: SPACING.xs },
  actions: { gap: 6 },
  actionLine: { flexDirection: 'row' },
});
