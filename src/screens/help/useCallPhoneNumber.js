import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../store/overlayStore';

/** Returns a function that dials `phoneNumber`, or shows the number if the device cannot make calls. */
export function useCallPhoneNumber() {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const showToast = useShowToast();

  return (phoneNumber) =>
    linkOpener
      .callPhoneNumber(phoneNumber)
      .catch(() => showToast({ message: t('home.help.callFailed', { phoneNumber }) }));
}
