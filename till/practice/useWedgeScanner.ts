import { useEffect, type RefObject } from 'react';

/** A keyboard-wedge scanner types into whatever has the focus, so keys that no field wants are steered to the code field. */
export const useWedgeScanner = (field: RefObject<HTMLInputElement | null>): void => {
  useEffect(() => {
    const steer = (event: KeyboardEvent): void => {
      const typing = event.target instanceof HTMLElement && event.target.matches('input:not([type=checkbox], [type=radio]), select');
      if (!typing && /^\S$/.test(event.key) && !event.ctrlKey && !event.metaKey) field.current?.focus();
    };
    document.addEventListener('keydown', steer);
    return () => document.removeEventListener('keydown', steer);
  }, [field]);
};
