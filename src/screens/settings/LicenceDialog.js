import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { SPACING } from '../../constants/theme';
import { LocaleProvider } from '../../i18n/LocaleProvider';

const ENGLISH_PROPS = { accessibilityLanguage: 'en', lang: 'en' };

/** The `copyright` lines and the licence `text`, which are English and left to right in every language. */
export function LicenceDialog({ title, copyright, text, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <LocaleProvider language="en">
        <View style={[styles.texts, { direction: 'ltr' }]}>
          {copyright.map((line, index) => (
            <AppText key={index} variant="label" {...ENGLISH_PROPS}>
              {line}
            </AppText>
          ))}
          {text.split('\n').map((paragraph, index) => (
            <AppText key={index} variant="caption" color="secondary" {...ENGLISH_PROPS}>
              {paragraph}
            </AppText>
          ))}
        </View>
      </LocaleProvider>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.md },
});
