import { useTranslation } from 'react-i18next';
import { FeatureGrid, FeatureTile } from '../../components/FeatureTile';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { useModulePreload } from '../../components/useModulePreload';
import { useMeSummaries } from './useMeSummaries';

const TILES = [
  { routeName: 'Weight', titleKey: 'me.weight.title', icon: 'chart-line', tone: 'violet' },
  { routeName: 'Movements', titleKey: 'me.movements.title', icon: 'gesture-tap', tone: 'coral' },
  { routeName: 'Voices', titleKey: 'me.voices.title', icon: 'microphone-outline', tone: 'blue' },
  { routeName: 'Stories', titleKey: 'me.stories.title', icon: 'weather-night', tone: 'green' },
];

const ROWS = [
  { routeName: 'Bookmarks', titleKey: 'me.bookmarks.title', icon: 'bookmark-outline', tone: 'amber' },
  { routeName: 'Sync', titleKey: 'me.sync.title', icon: 'cellphone-link', tone: 'blue' },
  { routeName: 'Settings', titleKey: 'settings.title', icon: 'cog-outline', tone: 'grey' },
];

const LIBRARY_LOADERS = [() => require('react-native-chart-kit/v2').LineChart];

export function MeScreen({ navigation }) {
  const { t } = useTranslation();
  const summaries = useMeSummaries();
  useModulePreload(LIBRARY_LOADERS);

  const getEntryProps = ({ routeName, titleKey, icon, tone }) => ({
    icon,
    tone,
    title: t(titleKey),
    subtitle: summaries[routeName],
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen isTab>
      <TabTitle title={t('common.tabs.Me')} />
      <FeatureGrid>
        {TILES.map((tile) => (
          <FeatureTile key={tile.routeName} {...getEntryProps(tile)} />
        ))}
      </FeatureGrid>
      <RowGroup>
        {ROWS.map((row) => (
          <ListRow key={row.routeName} {...getEntryProps(row)} />
        ))}
      </RowGroup>
      <Footnote icon="shield-lock-outline">{t('me.privacy')}</Footnote>
    </Screen>
  );
}
