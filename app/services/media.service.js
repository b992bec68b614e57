import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { showableUri } from '../device/files/fetched';
import { useAccount } from '../stores/session';
import { uploadProgress } from '../sync/core/uploads';

export const DOWNLOAD = { responseType: 'arraybuffer', timeout: 120_000 };

export const useUploadProgress = (file) => useStore(uploadProgress, (byFile) => byFile[file]);

/** A picture on the server as an address for an Image. The copy on this device goes at sign-out. */
export function useMediaUri(mediaKey, { thumb }) {
  const account = useAccount();
  const key = encodeURIComponent(mediaKey);
  return useQuery({
    queryKey: ['media', mediaKey, Boolean(thumb)],
    queryFn() {
      const options = { ...DOWNLOAD, params: thumb ? { size: 'thumb' } : {} };
      // Image loaders go by the bytes, but iOS takes a name without an extension for a PNG and appends one.
      const name = `${key}${thumb ? '-thumb' : ''}.jpg`;
      return showableUri(name, () => account.api.get(`/media/${key}`, options));
    },
  });
}
