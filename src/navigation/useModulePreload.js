import { useEffect } from 'react';

const FIRST_DELAY_MS = 200;
const NEXT_DELAY_MS = 50;

/** The large libraries that Home does not need, in the order in which users usually reach them. */
const MODULE_LOADERS = [
  () => require('@shopify/flash-list').FlashList,
  () => require('react-native-calendars').Calendar,
  () => require('../domain/appointmentSchema'),
  () => require('formik').useFormik,
];

/** Evaluates those libraries one at a time after Home has appeared, so that no tap has to wait for one. */
export function useModulePreload() {
  useEffect(() => {
    let timeoutId;

    function loadModule(index) {
      MODULE_LOADERS[index]();
      if (index + 1 < MODULE_LOADERS.length) timeoutId = setTimeout(loadModule, NEXT_DELAY_MS, index + 1);
    }

    timeoutId = setTimeout(loadModule, FIRST_DELAY_MS, 0);
    return () => clearTimeout(timeoutId);
  }, []);
}
