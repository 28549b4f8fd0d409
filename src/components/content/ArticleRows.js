import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ARTICLE_SECTION_APPEARANCES } from '../../constants/appearances';
import { useRecordsById } from '../../store/contentHooks';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';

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
  if (articles.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('common.readMore')} />
      <RowGroup>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </RowGroup>
    </>
  );
}
