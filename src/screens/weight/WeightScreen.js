import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { usePageLimit } from '../../components/usePageLimit';
import { joinLabels } from '../../i18n/formats';
import { useWeightEntries } from '../../store/weightStore';
import { useLogLabels } from '../me/useLogLabels';
import { WeightChartCard } from './WeightChartCard';

export function WeightScreen({ navigation }) {
  const { t } = useTranslation();
  const { getDayLabel, getWeekLabel, getWeightLabel } = useLogLabels();
  const entries = useWeightEntries();
  const { limit, showNextPage } = usePageLimit();
  const shownEntries = entries.slice(0, limit);

  const renderEntry = ({ id, date, kg }) => (
    <ListRow
      title={getWeightLabel(kg)}
      subtitle={joinLabels(getDayLabel(date), getWeekLabel(date))}
      onPress={() => navigation.navigate('WeightForm', { id })}
    />
  );

  return (
    <ListScreen
      title={t('me.weight.title')}
      initialItemCount={6}
      data={flattenSections([{ id: 'entries', title: t('me.weight.entries'), rows: shownEntries }])}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderEntry} />}
      onEndReached={() => showNextPage(shownEntries.length)}
      ListFooterComponent={<Footnote>{t('me.weight.note')}</Footnote>}
      footer={
        <Button icon="plus" label={t('me.weight.add')} onPress={() => navigation.navigate('WeightForm')} />
      }
    >
      {entries.length > 0 ? (
        <WeightChartCard entries={entries} />
      ) : (
        <EmptyState spot="weight" title={t('me.weight.empty.title')} message={t('me.weight.empty.message')} />
      )}
    </ListScreen>
  );
}
