import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/**
 * A scrolling screen whose children stand one card gap apart. `title` gives it the bar with a back button; a
 * tab sets `isTab` and starts with a `TabTitle`. `footer` holds the main action.
 */
export function Screen({
  title,
  headerAction,
  header = title && <ScreenHeader title={title} action={headerAction} />,
  footer,
  isTab = false,
  scrollRef,
  children,
}) {
  const contentPadding = useContentPadding({ isTab, hasFooter: Boolean(footer) });

  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
