import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { NEWBORN_IMAGE } from '../../data/illustrations/babyImages';
import { getBabyAge } from '../../domain/babyAge';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../store/clockStore';
import { useProfile } from '../../store/profileStore';
import { HomeTitle } from './HomeTitle';

/** The top of Home after the birth. */
export function BabyOverview() {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const { birthDate } = useProfile();
  const { unit, count, dayOfLife } = getBabyAge(birthDate, useToday());

  return (
    <>
      <HomeTitle title={count === 0 ? t('home.baby.bornToday') : t(`home.baby.${unit}`, { count })} />
      <Illustration
        source={NEWBORN_IMAGE}
        size={200}
        description={t('home.baby.picture')}
        style={styles.picture}
      />
      <RowGroup>
        <ListRow
          icon="baby-face-outline"
          tone="green"
          title={t('home.baby.bornOn', { date: formatDate(birthDate, 'fullDate') })}
          subtitle={t('home.baby.dayOfLife', { day: dayOfLife })}
          onPress={() => navigation.navigate('Birth')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
