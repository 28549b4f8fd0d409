import { COLORS } from '../src/constants/theme';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MAX_UNFRAMED_WIDTH = 500;

export function shouldShowPhoneFrame() {
  return window.innerWidth > MAX_UNFRAMED_WIDTH;
}

/** Loads the same URL in a phone-sized frame, so that dialogs and window dimensions match a phone. */
export function PhoneFrame() {
  return (
    <div style={styles.page}>
      <iframe title="Adebar" src={window.location.href} allow="microphone" style={styles.phone} />
    </div>
  );
}

const styles = {
  page: { display: 'flex', flex: 1, alignItems: 'center', justifyContent: 'center', background: COLORS.text },
  phone: { width: PHONE_WIDTH, height: PHONE_HEIGHT, maxHeight: '96vh', border: 0, borderRadius: 36 },
};
