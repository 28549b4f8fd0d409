import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

/** One row for all overdue plan `items`, which opens the review list. */
export function OverdueSummary({ items }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = items.filter((item) => item.timing === 'overdue').length;
  if (count === 0) return null;

  return (
    <Card tone="amber" hasPadding={false}>
      <ListRow
        icon="clock-outline"
        tone="amber"
        title={t('plan.overdueSummary.title', { count })}
        subtitle={t('plan.overdueSummary.subtitle')}
        onPress={() => navigation.navigate('TaskReview', { id: 'overdue' })}
      />
    </Card>
  );
}
