import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/content/LinkRows';
import { ListScreen } from '../../components/ListScreen';
import { getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { getReadableResources } from '../../domain/resources';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecords } from '../../store/contentHooks';
import { GroupFilter } from './GroupFilter';
import { SectionIntro } from './SectionIntro';
import { useRecordGroups } from './useRecordGroups';

const renderResource = (resource) => <LinkRow resource={resource} />;

export function ResourcesScreen() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { items, filterProps } = useRecordGroups({
    records: getReadableResources(useRecords('resources'), language),
    field: 'topic',
    titleKeyPrefix: 'learn.resources.topics',
  });

  return (
    <ListScreen
      title={t('learn.sections.resources.title')}
      initialItemCount={6}
      data={items}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderResource} />}
    >
      <SectionIntro section="resources" />
      <GroupFilter label={t('learn.resources.topicLabel')} {...filterProps} />
    </ListScreen>
  );
}
