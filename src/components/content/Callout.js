import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RichText } from './RichText';

const CALLOUT_APPEARANCES = {
  tip: { icon: 'lightbulb-on-outline', tone: 'green' },
  note: { icon: 'information-outline', tone: 'amber' },
  urgent: { icon: 'phone-alert-outline', tone: 'coral' },
};

/** A tinted box with rich `text`. `kind` is 'tip', 'note' or 'urgent'. */
export function Callout({ kind, title, text }) {
  const { icon, tone } = CALLOUT_APPEARANCES[kind];

  return (
    <View style={[styles.callout, { backgroundColor: TONES[tone].tint }]}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color={TONES[tone].color} />
        <AppText variant="label" color={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      <RichText markup={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: 6, padding: 14, borderRadius: RADII.control },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
});
