import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';

const ENGLISH_PROPS = { accessibilityLanguage: 'en', lang: 'en' };

/** The copyright lines and the English licence `text` of a notice. `isolateText` keeps them left to right. */
export function LicenceDialog({ notice, text, isolateText, onClose }) {
  return (
    <Dialog title={isolateText(notice.name)} onClose={onClose}>
      {notice.copyright.map((line, index) => (
        <AppText key={index} variant="label" {...ENGLISH_PROPS}>
          {isolateText(line)}
        </AppText>
      ))}
      {text.split('\n').map((paragraph, index) => (
        <AppText key={index} variant="caption" color="secondary" {...ENGLISH_PROPS}>
          {isolateText(paragraph)}
        </AppText>
      ))}
    </Dialog>
  );
}
