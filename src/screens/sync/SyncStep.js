import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { StepIntroduction } from '../../components/StepIntroduction';
import { useHasLargeText, useIsShortWindow } from '../../components/windowLayout';
import { SPACING } from '../../constants/theme';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';

export const SPOT_SIZE = 148;
const COMPACT_SPOT_SIZE = 88;

/** On a short screen the illustration shrinks, so that the texts stay above the buttons. */
function SpotIllustration({ spot }) {
  const isCompact = useIsShortWindow();
  return <Illustration source={SPOT_IMAGES[spot]} size={isCompact ? COMPACT_SPOT_SIZE : SPOT_SIZE} />;
}

/**
 * The layout of every step: the illustration `spot` or another `picture`, the texts, then `children`.
 * `onCancel` adds a cancel button below `actions`. The other phone can change the step, so its title is announced.
 * With large text the buttons scroll with the content, because they can fill half of the window.
 */
export function SyncStep({
  spot,
  picture = <SpotIllustration spot={spot} />,
  title,
  message,
  actions,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const footer = (actions || onCancel) && (
    <View style={styles.actions}>
      {actions}
      {onCancel && <Button variant="text" label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );

  return (
    <Screen title={t('me.sync.title')} footer={!hasLargeText && footer}>
      <View style={styles.content}>
        <View style={styles.picture}>{picture}</View>
        <StepIntroduction
          title={title}
          titleProps={{ variant: 'heading', 'aria-level': 2 }}
          message={message}
        />
        {children}
      </View>
      {hasLargeText && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  picture: { alignItems: 'center' },
  actions: { gap: SPACING.sm },
});
