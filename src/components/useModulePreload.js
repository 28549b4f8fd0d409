import { useEffect } from 'react';

const FIRST_DELAY_MS = 200;
const NEXT_DELAY_MS = 16;

/**
 * Calls the constant array `moduleLoaders` in order after the component has appeared, so that no tap has to wait
 * for a large library. The delay between two loaders lets a tap through.
 */
export function useModulePreload(moduleLoaders) {
  useEffect(() => {
    let timeoutId;

    function loadModule(index) {
      moduleLoaders[index]();
      if (index + 1 < moduleLoaders.length) timeoutId = setTimeout(loadModule, NEXT_DELAY_MS, index + 1);
    }

    timeoutId = setTimeout(loadModule, FIRST_DELAY_MS, 0);
    return () => clearTimeout(timeoutId);
  }, [moduleLoaders]);
}
