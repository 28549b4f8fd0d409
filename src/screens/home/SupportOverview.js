import { useTranslation } from 'react-i18next';
import { SupportCards } from '../../components/profile/SupportCards';
import { HomeTitle } from './HomeTitle';

/** The top of Home after the pregnancy has ended. */
export function SupportOverview() {
  const { t } = useTranslation();

  return (
    <>
      <HomeTitle title={t('home.support.heading')} />
      <SupportCards />
    </>
  );
}
