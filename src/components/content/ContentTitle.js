import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRecord } from '../../store/contentHooks';
import { AppText } from '../AppText';
import { ChipRow } from '../Chip';
import { TermSpan } from './RichText';

function TermLine({ termId }) {
  const term = useRecord('glossary', termId);
  return (
    <AppText color="secondary">
      <TermSpan termId={termId} /> • {term.translation}
    </AppText>
  );
}

/** The head of a detail screen: optional `chips`, the title, and the German term with its translation. */
export function ContentTitle({ chips, title, termId }) {
  return (
    <View style={styles.container}>
      {chips && <ChipRow>{chips}</ChipRow>}
      <AppText variant="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      {termId && <TermLine termId={termId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: SPACING.xs },
});
