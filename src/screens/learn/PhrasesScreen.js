import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Phrase } from '../../components/content/Phrase';
import { ListScreen } from '../../components/ListScreen';
import { getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { SPACING } from '../../constants/theme';
import { useRecords } from '../../store/contentHooks';
import { GroupFilter } from './GroupFilter';
import { SectionIntro } from './SectionIntro';
import { useRecordGroups } from './useRecordGroups';

// The key resets the speech state when FlashList recycles the row for another phrase.
const renderPhrase = ({ id, german, translation }) => (
  <View style={styles.phrase}>
    <Phrase key={id} german={german} translation={translation} hasCaption={false} />
  </View>
);

export function PhrasesScreen() {
  const { t } = useTranslation();
  const { items, filterProps } = useRecordGroups({
    records: useRecords('phrases'),
    field: 'situation',
    titleKeyPrefix: 'learn.phrases.situations',
  });

  return (
    <ListScreen
      title={t('learn.sections.phrases.title')}
      initialItemCount={6}
      data={items}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderPhrase} />}
    >
      <SectionIntro section="phrases" />
      <GroupFilter label={t('learn.phrases.situationLabel')} {...filterProps} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  phrase: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
