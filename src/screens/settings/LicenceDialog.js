import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';

const ENGLISH_PROPS = { accessibilityLanguage: 'en', lang: 'en' };

/** The copyright lines and the English licence `text` of a notice. `isolate` keeps them left to right. */
export function LicenceDialog({ notice, text, isolate, onClose }) {
  return (
    <Dialog title={isolate(notice.name)} onClose={onClose}>
      {notice.copyright.map((line, index) => (
        <AppText key={index} variant="label" {...ENGLISH_PROPS}>
          {isolate(line)}
        </AppText>
      ))}
      {text.split('\n').map((paragraph, index) => (
        <AppText key={index} variant="caption" color="secondary" {...ENGLISH_PROPS}>
          {isolate(paragraph)}
        </AppText>
      ))}
    </Dialog>
  );
}
