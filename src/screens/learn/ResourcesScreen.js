import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/content/LinkRows';
import { ListScreen } from '../../components/ListScreen';
import { getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { GroupFilter } from './GroupFilter';
import { SectionIntro } from './SectionIntro';
import { useRecordGroups } from './useRecordGroups';

const renderResource = (resource) => <LinkRow resource={resource} />;

export function ResourcesScreen() {
  const { t } = useTranslation();
  const { items, filterProps } = useRecordGroups({
    collection: 'resources',
    field: 'topic',
    titleKeyPrefix: 'learn.resources.topics',
  });

  return (
    <ListScreen
      title={t('learn.sections.resources.title')}
      data={items}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderResource} />}
    >
      <SectionIntro section="resources" />
      <GroupFilter label={t('learn.resources.topicLabel')} {...filterProps} />
    </ListScreen>
  );
}
