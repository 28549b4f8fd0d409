import { useTranslation } from 'react-i18next';
import { DisclaimerFootnote } from '../../components/content/DisclaimerFootnote';
import { FeatureGrid, FeatureTile } from '../../components/FeatureTile';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { ARTICLE_SECTION_APPEARANCES } from '../../constants/appearances';
import { useHasPregnancyEnded } from '../../store/profileStore';
import { SearchButton } from './search/SearchField';
import { WeekCard } from './week/WeekCard';

const SECTIONS = [
  { id: 'care', routeName: 'ArticleList', ...ARTICLE_SECTION_APPEARANCES.care },
  { id: 'mutterpass', routeName: 'Mutterpass', icon: 'notebook-outline', tone: 'violet' },
  { id: 'food', routeName: 'Foods', ...ARTICLE_SECTION_APPEARANCES.food },
  { id: 'birth', routeName: 'ArticleList', ...ARTICLE_SECTION_APPEARANCES.birth },
  { id: 'work', routeName: 'ArticleList', ...ARTICLE_SECTION_APPEARANCES.work },
  { id: 'phrases', routeName: 'Phrases', icon: 'message-text-outline', tone: 'blue' },
  { id: 'glossary', routeName: 'Glossary', icon: 'translate', tone: 'amber' },
  { id: 'resources', routeName: 'Resources', icon: 'bank-outline', tone: 'grey' },
];

export function LearnScreen({ navigation }) {
  const { t } = useTranslation();
  const hasPregnancyEnded = useHasPregnancyEnded();

  return (
    <Screen isTab>
      <TabTitle title={t('common.tabs.Learn')} />
      <SearchButton onPress={() => navigation.navigate('Search')} />
      {!hasPregnancyEnded && <WeekCard />}
      <FeatureGrid>
        {SECTIONS.map(({ id, routeName, icon, tone }) => (
          <FeatureTile
            key={id}
            icon={icon}
            tone={tone}
            title={t(`learn.sections.${id}.title`)}
            subtitle={t(`learn.sections.${id}.subtitle`)}
            onPress={() => navigation.navigate(routeName, { section: id })}
          />
        ))}
      </FeatureGrid>
      <DisclaimerFootnote />
    </Screen>
  );
}
