import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ArticleSection } from '../../components/content/ArticleRows';
import { DisclaimerFootnote } from '../../components/content/DisclaimerFootnote';
import { Phrase } from '../../components/content/Phrase';
import { TextList } from '../../components/content/TextList';
import { SectionHeader } from '../../components/SectionHeader';

const GUIDE_LISTS = ['whatHappens', 'whatToBring', 'whatToAsk'];

/** A record of `appointmentGuides`. */
export function PreparationGuide({ guide, tone }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('calendar.guide.title')} />
      {GUIDE_LISTS.map((listName) => (
        <Card key={listName} title={t(`calendar.guide.${listName}`)}>
          <TextList items={guide[listName]} tone={tone} />
        </Card>
      ))}
      <Card>
        <Phrase german={guide.germanPhrase} translation={guide.phraseTranslation} />
      </Card>
      <ArticleSection articleIds={guide.articleIds} />
      <DisclaimerFootnote />
    </>
  );
}
