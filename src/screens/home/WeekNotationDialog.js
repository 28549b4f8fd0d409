import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { formatGestationalAge, formatOrdinalWeek } from '../../i18n/formats';

function Notation({ notation, explanation, tone }) {
  return (
    <View style={[styles.notation, { backgroundColor: TONES[tone].tint }]}>
      <AppText variant="heading" color={tone} isGerman>
        {notation}
      </AppText>
      <AppText>{explanation}</AppText>
    </View>
  );
}

export function WeekNotationDialog({ age, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openArticle() {
    onClose();
    navigation.navigate('Article', { id: 'counting-weeks' });
  }

  return (
    <Dialog title={t('home.notation.title')} message={t('home.notation.message')} onClose={onClose}>
      <Notation notation={formatGestationalAge(age)} explanation={t('home.notation.completed')} tone="blue" />
      <Notation notation={formatOrdinalWeek(age)} explanation={t('home.notation.ordinal')} tone="violet" />
      <Button variant="text" icon="book-open-variant" label={t('common.readMore')} onPress={openArticle} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  notation: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.control },
});
