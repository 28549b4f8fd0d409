import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleProvider';
import { AppText } from '../AppText';
import { Footnote } from '../Footnote';
import { DisclaimerFootnote } from './DisclaimerFootnote';

/** The short disclaimer, with the sources of a task or article and the date of its facts. */
export function SourcesNote({ sources, factsDate }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();

  return (
    <>
      <DisclaimerFootnote />
      <Footnote>
        {t('common.sources', { date: formatDate(factsDate, 'fullDate') })}
        {'\n'}
        <AppText isGerman>{sources.join('; ')}</AppText>
      </Footnote>
    </>
  );
}
