import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/**
 * The title, text alternative and optional `note` of the diagram `diagramId`. A diagram states each of its facts as
 * text and hides its drawn parts from screen readers.
 */
export function DiagramFrame({ diagramId, note, children }) {
  const { t } = useTranslation();
  const title = t(`learn.diagrams.${diagramId}.title`);

  return (
    <View role="figure" style={styles.frame}>
      <AppText
        variant="section"
        role="heading"
        aria-level={2}
        aria-label={`${title}. ${t(`learn.diagrams.${diagramId}.description`)}`}
      >
        {title}
      </AppText>
      {children}
      {note && (
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 14 },
});
