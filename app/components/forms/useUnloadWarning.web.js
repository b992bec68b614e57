import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab loses typed text. */
export default function useUnloadWarning(unsaved) {
  useEffect(() => {
    if (!unsaved) return undefined;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}
