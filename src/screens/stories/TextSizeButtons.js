import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SPACING, STORY_FONT_SIZES } from '../../constants/theme';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useTryWrite } from '../../store/useTryWrite';
import { useStoryFontSize } from './useStoryFontSize';

export function TextSizeButtons() {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const fontSize = useStoryFontSize();
  const savePreferences = usePreferencesStore((state) => state.savePreferences);
  const { minimum, maximum, step } = STORY_FONT_SIZES;

  const getButtonProps = (storyFontSize) => ({
    variant: 'tile',
    tone: 'night',
    disabled: storyFontSize < minimum || storyFontSize > maximum,
    onPress: () => tryWrite(() => savePreferences({ storyFontSize })),
  });

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="format-font-size-decrease"
        label={t('me.stories.smallerText')}
        {...getButtonProps(fontSize - step)}
      />
      <IconButton
        icon="format-font-size-increase"
        label={t('me.stories.largerText')}
        {...getButtonProps(fontSize + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
