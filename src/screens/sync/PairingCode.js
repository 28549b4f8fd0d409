import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/theme';

/** The six digits in two groups, which AppText keeps left to right. A screen reader reads them one by one. */
export function PairingCode({ code }) {
  const { t } = useTranslation();

  return (
    <Card
      tone="blue"
      accessible
      role="group"
      aria-label={t('sync.code.label', { digits: [...code].join(', ') })}
      style={styles.card}
    >
      <IconTile icon="shield-lock-outline" isSolid />
      <AppText
        variant="display"
        color="blue"
        isCentered
        maxFontSizeMultiplier={1.2}
        style={styles.digits}
        aria-hidden
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xl,
  },
  digits: { letterSpacing: 6 },
});
