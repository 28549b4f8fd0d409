import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChips } from '../../components/ChoiceChips';
import { useIsSingleColumn } from '../../components/windowLayout';
import { SPACING } from '../../constants/theme';

/**
 * A choice of one of `groups` (`{ id, title }`). The `value` null stands for all of them. In a single-column
 * layout it is one scrolling row, because wrapped rows would fill the window.
 */
export function GroupFilter({ groups, ...choiceProps }) {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const options = groups.map(({ id, title }) => ({ value: id, label: title }));
  const chips = (
    <ChoiceChips options={[{ value: null, label: t('learn.all') }, ...options]} {...choiceProps} />
  );
  if (!isSingleColumn) return chips;

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
