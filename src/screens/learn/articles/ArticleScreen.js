import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { BookmarkButton } from '../../../components/BookmarkButton';
import { Card } from '../../../components/Card';
import { ContentBlocks } from '../../../components/content/ContentBlocks';
import { ContentTitle } from '../../../components/content/ContentTitle';
import { LinkSection } from '../../../components/content/LinkRows';
import { SourcesNote } from '../../../components/content/SourcesNote';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TaskSection } from '../../../components/tasks/TaskSection';
import { ARTICLE_SECTION_APPEARANCES } from '../../../constants/appearances';
import { useRecord } from '../../../store/contentHooks';
import { TermGrid } from '../TermGrid';
import { ReadingTimeChip } from './ReadingTimeChip';

export function ArticleScreen({ route }) {
  const { t } = useTranslation();
  const article = useRecord('articles', route.params.id);
  const { tone } = ARTICLE_SECTION_APPEARANCES[article.section];

  return (
    <Screen
      title={t(`learn.sections.${article.section}.title`)}
      headerAction={<BookmarkButton targetType="article" targetId={article.id} />}
    >
      <ContentTitle title={article.title} chips={<ReadingTimeChip article={article} />} />
      <Card tone={tone}>
        <AppText weight="medium">{article.summary}</AppText>
      </Card>
      <ContentBlocks blocks={article.blocks} tone={tone} />
      <BelowTheFold>
        <TaskSection title={t('plan.inYourPlan')} taskIds={article.taskIds} />
        {article.termIds.length > 0 && (
          <>
            <SectionHeader title={t('learn.article.terms')} />
            <TermGrid termIds={article.termIds} />
          </>
        )}
        <LinkSection linkIds={article.linkIds} />
        <SourcesNote sources={article.sources} factsDate={article.factsDate} />
      </BelowTheFold>
    </Screen>
  );
}
