import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Keeps the screen on under `tag` while `isActive` is true and the component is mounted. */
export function useKeepAwake(tag, isActive) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [isActive, keepAwake, tag]);
}
