import { handOverBytes, handOverUrl } from '../device/files/share';
import { useAccount } from '../stores/session';
import { DOWNLOAD } from './media.service';

export { HAND_OVER } from '../device/files/share';

const PNG_FIRST_BYTE = 0x89;

/** Gives the user a file from the server: a browser downloads it, and a phone opens its share sheet. */
export function useDownloads() {
  const { api, serverUrl } = useAccount();
  return {
    small: async (path, params, name) => handOverBytes(await api.get(path, { ...DOWNLOAD, params }), name),

    /** An export of any size, never held in memory. On a phone, `options` are `signal` and `onProgress`. */
    async large(path, params, name, options) {
      const link = await api.post(
        '/downloads',
        { path: `${path}?${new URLSearchParams(params)}` },
        { signal: options?.signal },
      );
      await handOverUrl(serverUrl + link.path, name, options);
    },

    /** `name` has no extension. */
    async photo(mediaKey, name) {
      const bytes = await api.get(`/media/${encodeURIComponent(mediaKey)}`, DOWNLOAD);
      await handOverBytes(bytes, `${name}.${new Uint8Array(bytes)[0] === PNG_FIRST_BYTE ? 'png' : 'jpg'}`);
    },
  };
}
