/** Only a browser can warn before the app is closed. */
export default function useUnloadWarning() {}
