import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabTitle } from '../../components/TabTitle';
import { useIsNarrowWindow } from '../../components/windowLayout';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../store/clockStore';

/** Today's date, the stage's `title`, and the way to "Get help". */
export function HomeTitle({ title }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <TabTitle
      overline={formatDate(useToday(), 'weekdayDate')}
      title={title}
      action={
        <Button
          variant="pill"
          tone="coral"
          icon={isNarrowWindow ? undefined : 'phone-outline'}
          label={t('home.help.button')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    />
  );
}
