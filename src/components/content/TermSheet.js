import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getTermHeadword } from '../../domain/contentText';
import { useRecord } from '../../store/contentHooks';
import { useOverlayStore } from '../../store/overlayStore';
import { useSpeech } from '../../store/useSpeech';
import { AppText } from '../AppText';
import { BookmarkButton } from '../BookmarkButton';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { useLargeTextItemStyle } from '../windowLayout';
import { RichText } from './RichText';
import { NoVoiceNote, SpeakButton } from './SpeakButton';

function TermDialog({ termId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speech = useSpeech('de');
  const term = useRecord('glossary', termId);
  const largeTextStyle = useLargeTextItemStyle();

  function openArticle() {
    onClose();
    navigation.navigate('Article', { id: term.articleId });
  }

  return (
    <Dialog title={getTermHeadword(term)} isTitleGerman onClose={onClose}>
      <View style={styles.row}>
        <View style={[styles.texts, largeTextStyle]}>
          {term.fullForm && (
            <AppText color="secondary" isGerman>
              {term.fullForm}
            </AppText>
          )}
          <AppText variant="section" color="blue" maxFontSizeMultiplier={1.8}>
            {term.translation}
          </AppText>
        </View>
        <SpeakButton speech={speech} text={term.fullForm ?? getTermHeadword(term)} />
        <BookmarkButton targetType="term" targetId={termId} variant="plain" />
      </View>
      <NoVoiceNote speech={speech} />
      <RichText markup={term.explanation} />
      {term.articleId && (
        <Button
          variant="secondary"
          icon="book-open-variant"
          label={t('common.readMore')}
          onPress={openArticle}
        />
      )}
    </Dialog>
  );
}

/** Shows the glossary entry that `useShowTerm` opened. Mount it once. */
export function TermSheet() {
  const termId = useOverlayStore((state) => state.termId);
  const hideTerm = useOverlayStore((state) => state.hideTerm);
  return termId ? <TermDialog termId={termId} onClose={hideTerm} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  texts: { flexGrow: 1, flexBasis: 0, gap: SPACING.xxs },
});
