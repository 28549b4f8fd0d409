import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row with a title. It starts with the tile for `icon` and `tone`, or with `leading`. `overline` stands above
 * the title, `subtitle` and `children` below. With `onPress` it ends in `trailingIcon`, unless `trailing` is set.
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  overline,
  title,
  titleColor,
  subtitle,
  onPress,
  trailingIcon = 'chevron-right',
  trailing = onPress && <Icon name={trailingIcon} size={20} color={COLORS.outline} />,
  style,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.texts}>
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
  texts: { flex: 1, gap: SPACING.xxs },
});
