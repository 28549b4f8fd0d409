import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BookmarkButton } from '../../../components/BookmarkButton';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/content/RichText';
import { NoVoiceNote, SpeakButton } from '../../../components/content/SpeakButton';
import { useLargeTextItemStyle } from '../../../components/windowLayout';
import { SPACING } from '../../../constants/theme';
import { getTermHeadword } from '../../../domain/contentText';
import { useSpeech } from '../../../store/useSpeech';

function TermHeader({ term }) {
  const speech = useSpeech('de');
  const headword = getTermHeadword(term);
  const largeTextStyle = useLargeTextItemStyle();

  return (
    <>
      <View style={styles.header}>
        <View style={[styles.names, largeTextStyle]}>
          <AppText variant="section" role="heading" aria-level={2} isGerman>
            {headword}
          </AppText>
          {term.fullForm && (
            <AppText variant="small" color="secondary" isGerman>
              {term.fullForm}
            </AppText>
          )}
          <AppText variant="label" color="blue">
            {term.translation}
          </AppText>
        </View>
        <View style={styles.actions}>
          <SpeakButton speech={speech} text={term.fullForm ?? headword} />
          <BookmarkButton targetType="term" targetId={term.id} variant="plain" />
        </View>
      </View>
      <NoVoiceNote speech={speech} />
    </>
  );
}

export function TermCard({ term }) {
  return (
    <Card style={styles.card}>
      {/* The key resets the speech state when FlashList recycles the card for another term. */}
      <TermHeader key={term.id} term={term} />
      <RichText markup={term.explanation} variant="small" color="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.xs },
  // On a narrow screen the buttons wrap, so that a long German word is not broken.
  names: { flexGrow: 1, flexBasis: 200 },
  actions: { flexDirection: 'row', marginEnd: -SPACING.sm },
});
