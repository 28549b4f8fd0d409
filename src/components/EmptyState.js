import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { SPOT_IMAGES } from '../data/illustrations/spotImages';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

/** An illustration from `SPOT_IMAGES`, a title, a sentence and at most one action: for empty and error states. */
export function EmptyState({ spot, title, message, actionLabel, actionIcon, onAction, children }) {
  return (
    <View style={styles.container}>
      <Illustration source={SPOT_IMAGES[spot]} size={132} />
      <AppText variant="section" role="heading" aria-level={2} isCentered style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText color="secondary" isCentered style={styles.text}>
          {message}
        </AppText>
      )}
      {actionLabel && (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  text: { alignSelf: 'stretch' },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
