import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import licences from '../../data/licences.json';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useLocale } from '../../i18n/LocaleProvider';
import { LicenceDialog } from './LicenceDialog';

const SECTION_IDS = ['fonts', 'libraries'];

export function LicencesScreen() {
  const { t } = useTranslation();
  const { isRightToLeft } = useLocale();
  const [openNotice, setOpenNotice] = useState(null);
  const isolateText = (text) => (isRightToLeft ? isolateLeftToRight(text) : text);
  const items = flattenSections(
    SECTION_IDS.map((id) => ({
      id,
      title: t(`settings.licences.${id}`),
      rows: licences[id].map((notice) => ({ ...notice, id: notice.name })),
    })),
  );

  const renderRow = (notice) => (
    <ListRow
      title={isolateText(notice.name)}
      subtitle={isolateText(notice.licence)}
      onPress={() => setOpenNotice(notice)}
    />
  );

  const dialog = openNotice && (
    <LicenceDialog
      title={isolateText(openNotice.name)}
      copyright={openNotice.copyright}
      text={licences.texts[openNotice.textIndex]}
      onClose={() => setOpenNotice(null)}
    />
  );

  return (
    <ListScreen
      title={t('settings.licences.title')}
      initialItemCount={11}
      data={items}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderRow} />}
      overlay={dialog}
    >
      <AppText color="secondary">{t('settings.licences.introduction')}</AppText>
    </ListScreen>
  );
}
