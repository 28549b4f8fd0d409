import { useTranslation } from 'react-i18next';
import { Footnote } from '../Footnote';

/** The short disclaimer that ends a screen with medical or legal content. */
export function DisclaimerFootnote() {
  const { t } = useTranslation();
  return <Footnote icon="information-outline">{t('common.disclaimer.short')}</Footnote>;
}
