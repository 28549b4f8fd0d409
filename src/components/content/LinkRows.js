import { useTranslation } from 'react-i18next';
import { getReadableResources } from '../../domain/resources';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecordsById } from '../../store/contentHooks';
import { useOpenLink } from '../../store/linkStore';
import { ListRow } from '../ListRow';
import { RowSection } from '../RowSection';

/** One record of `resources`, with its organisation and languages. */
export function LinkRow({ resource }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const languageNames = resource.languages.map((language) => t(`common.languageNames.${language}`));

  return (
    <ListRow
      role="link"
      icon="bank-outline"
      tone="grey"
      title={resource.title}
      subtitle={`${resource.organisation}\n${languageNames.join(t('common.listSeparator'))}`}
      trailingIcon="open-in-new"
      onPress={() => openLink(resource.url)}
    />
  );
}

export function LinkSection({ linkIds }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const resources = getReadableResources(useRecordsById('resources', linkIds), language);

  return (
    <RowSection title={t('common.officialLinks')}>
      {resources.map((resource) => (
        <LinkRow key={resource.id} resource={resource} />
      ))}
    </RowSection>
  );
}
