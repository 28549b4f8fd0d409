import { useTranslation } from 'react-i18next';
import { NoDateCard } from '../../components/profile/NoDateCard';
import { HomeTitle } from './HomeTitle';

export function NoDateOverview() {
  const { t } = useTranslation();

  return (
    <>
      <HomeTitle title={t('home.welcome')} />
      <NoDateCard />
    </>
  );
}
