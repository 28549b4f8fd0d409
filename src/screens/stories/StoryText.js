import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { useIsMotionReduced } from '../../components/useIsMotionReduced';
import { NIGHT_COLORS, RADII, SPACING, STORY_FONT_SIZES, TONES } from '../../constants/theme';
import { STORY_COVERS } from '../../data/illustrations/storyImages';
import { useStoryFontSize } from './useStoryFontSize';

/** The cover, title and paragraphs of `story`. The paragraph at `currentIndex` is highlighted and scrolled to. */
export function StoryText({ story, currentIndex }) {
  const fontSize = useStoryFontSize();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef(null);
  const paragraphOffsetsRef = useRef([]);
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * STORY_FONT_SIZES.lineHeightFactor) };

  useEffect(() => {
    const offset = paragraphOffsetsRef.current[currentIndex];
    if (offset !== undefined)
      scrollRef.current.scrollTo({ y: offset - SPACING.xxl, animated: !isMotionReduced });
  }, [currentIndex, isMotionReduced]);

  return (
    <ScrollView ref={scrollRef} indicatorStyle="white" tabIndex={0} contentContainerStyle={styles.content}>
      <Illustration
        source={STORY_COVERS[story.id]}
        description={story.coverDescription}
        contentFit="cover"
        style={styles.cover}
      />
      <AppText
        variant="title"
        color="night"
        role="heading"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {story.title}
      </AppText>
      {story.paragraphs.map((paragraph, index) => (
        <View
          key={index}
          testID={index === currentIndex ? 'currentParagraph' : undefined}
          style={[styles.paragraph, index === currentIndex && styles.currentParagraph]}
          onLayout={({ nativeEvent }) => {
            paragraphOffsetsRef.current[index] = nativeEvent.layout.y;
          }}
        >
          <AppText color="night" style={[textStyle, index !== currentIndex && styles.text]}>
            {paragraph}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  cover: { alignSelf: 'center', width: '72%', aspectRatio: 4 / 3, borderRadius: RADII.dialog },
  // The opaque backgrounds keep the moon from showing through text that scrolls over the sky.
  title: {
    backgroundColor: NIGHT_COLORS.background,
    marginTop: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  paragraph: { paddingHorizontal: SPACING.xl, paddingVertical: 10, backgroundColor: NIGHT_COLORS.background },
  currentParagraph: { backgroundColor: TONES.night.tint },
  text: { color: NIGHT_COLORS.text },
});
