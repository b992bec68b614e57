/** Only a browser has the shortcut. */
export default function useSaveKey() {}
