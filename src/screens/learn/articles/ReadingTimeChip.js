import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ARTICLE_SECTION_APPEARANCES } from '../../../constants/appearances';
import { getReadingMinutes } from '../../../domain/contentText';
import { useLocale } from '../../../i18n/LocaleProvider';

export function ReadingTimeChip({ article, style }) {
  const { t } = useTranslation();
  const minutes = getReadingMinutes(article, useLocale().script);

  return (
    <Chip
      icon="clock-outline"
      tone={ARTICLE_SECTION_APPEARANCES[article.section].tone}
      label={t('learn.readingTime', { minutes })}
      style={style}
    />
  );
}
