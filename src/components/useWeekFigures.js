import { useTranslation } from 'react-i18next';
import { useLocale } from '../i18n/LocaleProvider';

/** Returns `{ length, weight }` of a `weeks` record as text with units. */
export function useWeekFigures(week) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();

  function formatFigure(unitKey, value, isUpperBound) {
    const figure = t(unitKey, { value: formatNumber(value) });
    return isUpperBound ? t('common.units.under', { figure }) : figure;
  }

  return {
    length: formatFigure('common.units.centimetres', week.lengthCmEstimate, week.isLengthUpperBound),
    weight: formatFigure('common.units.grams', week.weightGEstimate, week.isWeightUpperBound),
  };
}
