import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { usePagedItems } from '../../components/usePagedItems';
import { joinLabels } from '../../i18n/formats';
import { useWeightStore } from '../../store/weightStore';
import { useLogLabels } from '../me/useLogLabels';
import { WeightChartCard } from './WeightChartCard';

export function WeightScreen({ navigation }) {
  const { t } = useTranslation();
  const { getDayLabel, getWeekLabel, getWeightLabel } = useLogLabels();
  const entries = useWeightStore((state) => state.entries);
  const { pagedItems, showNextPage } = usePagedItems(entries);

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
      data={flattenSections([{ id: 'entries', title: t('me.weight.entries'), rows: pagedItems }])}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderEntry} />}
      onEndReached={showNextPage}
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
