import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

/** The centred texts that open a step of a flow, below an optional `picture`. `titleProps` go to the title. */
export function StepIntroduction({ picture, title, titleProps, message, style }) {
  return (
    <View style={[styles.introduction, style]}>
      {picture}
      <AppText role="heading" isCentered maxFontSizeMultiplier={1.6} {...titleProps}>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
