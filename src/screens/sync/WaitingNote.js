import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Footnote } from '../../components/Footnote';
import { TONES } from '../../constants/theme';

export function WaitingNote() {
  const { t } = useTranslation();

  return (
    <>
      <ActivityIndicator size="large" color={TONES.blue.color} aria-hidden />
      <Footnote>{t('sync.waiting.keepOpen')}</Footnote>
    </>
  );
}
