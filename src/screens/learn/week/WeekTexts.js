import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/content/RichText';
import { IconTile } from '../../../components/IconTile';
import { SPACING } from '../../../constants/theme';

const TOPICS = [
  { field: 'mother', icon: 'human-pregnant', tone: 'coral' },
  { field: 'partner', icon: 'account-heart-outline', tone: 'violet' },
  { field: 'germany', icon: 'map-marker-outline', tone: 'blue' },
];

/** The four texts of a `weeks` record. */
export function WeekTexts({ record }) {
  const { t } = useTranslation();

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="section" role="heading" aria-level={2}>
          {record.headline}
        </AppText>
        <RichText markup={record.baby} />
      </Card>
      {TOPICS.map(({ field, icon, tone }) => (
        <Card key={field} style={styles.card}>
          <View style={styles.header}>
            <IconTile icon={icon} tone={tone} />
            <AppText variant="label" role="heading" aria-level={2} style={styles.title}>
              {t(`learn.week.topics.${field}`)}
            </AppText>
          </View>
          <RichText markup={record[field]} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
