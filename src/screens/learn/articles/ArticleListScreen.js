import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ArticleRow } from '../../../components/content/ArticleRows';
import { ListScreen } from '../../../components/ListScreen';
import { SPACING } from '../../../constants/theme';
import { useRecords } from '../../../store/contentHooks';
import { SectionIntro } from '../SectionIntro';
import { ReadingTimeChip } from './ReadingTimeChip';

const renderArticle = ({ item: article }) => (
  <Card hasPadding={false} style={styles.card}>
    <ArticleRow article={article} subtitle={article.summary} trailing={null} style={styles.row}>
      <ReadingTimeChip article={article} style={styles.chip} />
    </ArticleRow>
  </Card>
);

export function ArticleListScreen({ route }) {
  const { t } = useTranslation();
  const { section } = route.params;
  const articles = useRecords('articles').filter((article) => article.section === section);

  return (
    <ListScreen
      title={t(`learn.sections.${section}.title`)}
      initialItemCount={5}
      data={articles}
      renderItem={renderArticle}
    >
      <SectionIntro section={section} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  row: { alignItems: 'flex-start', paddingVertical: SPACING.lg },
  chip: { marginTop: 6 },
});
