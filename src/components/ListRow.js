import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useHasLargeText } from './windowLayout';

/**
 * A row with a title. It starts with the tile for `icon` and `tone`, another `picture`, or the control `leading`.
 * `overline` stands above the title, `subtitle` and `children` below. With `onPress` it ends in `trailingIcon`,
 * unless `trailing` is set. With large text the picture and `trailingIcon` move above the texts, and a row
 * without a picture omits `trailingIcon`.
 */
export function ListRow({
  icon,
  tone,
  picture = icon && <IconTile icon={icon} tone={tone} />,
  leading,
  overline,
  title,
  titleColor,
  subtitle,
  onPress,
  trailingIcon = 'chevron-right',
  trailing,
  style,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const hasLargeText = useHasLargeText();
  const indicator = onPress && trailing === undefined && (
    <Icon name={trailingIcon} size={20} color={COLORS.outline} />
  );

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {leading}
      {!hasLargeText && picture}
      <View style={styles.texts}>
        {hasLargeText && picture && (
          <View style={styles.pictureLine}>
            {picture}
            {indicator}
          </View>
        )}
        {overline ? (
          <AppText variant="caption" color="secondary">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {!hasLargeText && indicator}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pictureLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
