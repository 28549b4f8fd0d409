import { STORY_FONT_SIZES } from '../../constants/theme';
import { usePreference } from '../../store/preferencesStore';

export function useStoryFontSize() {
  return usePreference('storyFontSize') ?? STORY_FONT_SIZES.initial;
}
