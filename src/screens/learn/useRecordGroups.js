import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { flattenSections } from '../../components/SectionListItem';

/**
 * Groups `records` by `field`, in the order of the content. A group's title is the string
 * `<titleKeyPrefix>.<value>`. Returns the `items` of the selected groups and the `filterProps` for `GroupFilter`.
 */
export function useRecordGroups({ records, field, titleKeyPrefix }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(null);

  const groups = [...new Set(records.map((record) => record[field]))].map((id) => ({
    id,
    title: t(`${titleKeyPrefix}.${id}`),
    rows: records.filter((record) => record[field] === id),
  }));

  return {
    items: flattenSections(groups.filter(({ id }) => selectedId === null || id === selectedId)),
    filterProps: { groups, value: selectedId, onChange: setSelectedId },
  };
}
