import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';

export function MovementNote() {
  const { t } = useTranslation();
  return (
    <Card>
      <Chip label={t('me.noAssessment')} />
      <AppText variant="small" color="secondary">
        {t('me.movements.note')}
      </AppText>
    </Card>
  );
}
