import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/content/RichText';
import { Icon } from '../../../components/Icon';
import { useHasLargeText } from '../../../components/windowLayout';
import { COLORS, RADII, SPACING, TONES } from '../../../constants/theme';
import { TermGrid } from '../TermGrid';

/** One record of `mutterpass`, drawn as a stapled page of the booklet with its fields. */
export function MutterpassPage({ section }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [firstPage, lastPage] = section.pages.split('–');

  return (
    <Card hasPadding={false} style={styles.page}>
      <View style={styles.spine}>
        <View style={styles.staple} />
        <View style={styles.staple} />
      </View>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="caption" weight="medium" color="blue">
              {lastPage
                ? t('learn.mutterpass.pageRange', { firstPage, lastPage })
                : t('learn.mutterpass.page', { page: firstPage })}
            </AppText>
            <AppText variant="section" role="heading" aria-level={2}>
              {section.title}
            </AppText>
          </View>
          {!hasLargeText && <Icon name={section.icon} size={28} color={TONES.blue.color} />}
        </View>
        <View style={styles.body}>
          <RichText markup={section.description} variant="small" color="secondary" />
          <TermGrid termIds={section.termIds} isCompact />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    marginBottom: SPACING.md,
    borderTopStartRadius: 6,
    borderBottomStartRadius: 6,
  },
  spine: {
    width: SPACING.md,
    alignItems: 'center',
    justifyContent: 'space-around',
    borderTopStartRadius: 6,
    borderBottomStartRadius: 6,
    backgroundColor: COLORS.booklet,
  },
  staple: { width: 3, height: 28, borderRadius: RADII.round, backgroundColor: COLORS.surface },
  sheet: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderTopEndRadius: RADII.card,
    backgroundColor: TONES.blue.tint,
  },
  titles: { flex: 1 },
  body: { gap: SPACING.md, padding: 14 },
});
