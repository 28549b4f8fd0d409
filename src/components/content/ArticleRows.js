import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ARTICLE_SECTION_APPEARANCES } from '../../constants/appearances';
import { useRecordsById } from '../../store/contentHooks';
import { ListRow } from '../ListRow';
import { RowSection } from '../RowSection';

export function ArticleRow({ article, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={article.icon}
      tone={ARTICLE_SECTION_APPEARANCES[article.section].tone}
      title={article.title}
      onPress={() => navigation.navigate('Article', { id: article.id })}
      {...rowProps}
    />
  );
}

export function ArticleSection({ articleIds }) {
  const { t } = useTranslation();
  const articles = useRecordsById('articles', articleIds);

  return (
    <RowSection title={t('common.readMore')}>
      {articles.map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </RowSection>
  );
}
