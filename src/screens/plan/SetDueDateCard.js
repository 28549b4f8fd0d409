import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** Stands in for dates that need a due date, and opens its form. It takes the props of `ListRow`. */
export function SetDueDateCard({ tone, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card tone={tone} hasPadding={false}>
      <ListRow
        icon="calendar-edit"
        tone={tone}
        title={t('home.noDate.action')}
        onPress={() => navigation.navigate('DueDateSettings')}
        {...rowProps}
      />
    </Card>
  );
}
