import { StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** One quiet, centred line: a disclaimer or a privacy note. */
export function Footnote({ icon, children }) {
  return (
    <AppText variant="caption" color="secondary" isCentered style={styles.note}>
      {icon && <Icon name={icon} size={SIZES.smallIcon - 1} color={COLORS.secondaryText} />}
      {icon && ' '}
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
