import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useFontScale } from '../../components/windowLayout';
import { SPACING, TEXT_VARIANTS, TONES } from '../../constants/theme';

const GROUPS = [
  {
    name: 'shared',
    icon: 'check-circle-outline',
    tone: 'green',
    items: ['appointments', 'tasks', 'dueDate'],
  },
  { name: 'private', icon: 'lock-outline', tone: 'coral', items: ['notes', 'logs', 'rest'] },
];

/** What sync shares, and what never leaves the phone. */
export function SharingCards() {
  const { t } = useTranslation();
  const firstLineHeight = TEXT_VARIANTS.small.lineHeight * useFontScale();

  return GROUPS.map(({ name, icon, tone, items }) => (
    <Card key={name} title={t(`sync.${name}.title`)}>
      {items.map((item) => (
        <View key={item} style={styles.item}>
          <View style={[styles.marker, { height: firstLineHeight }]}>
            <Icon name={icon} size={20} color={TONES[tone].color} />
          </View>
          <AppText variant="small" style={styles.text}>
            {t(`sync.${name}.${item}`)}
          </AppText>
        </View>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: { justifyContent: 'center' },
  text: { flex: 1 },
});
