import { useMutation } from '@tanstack/react-query';
import { HAND_OVER, useDownloads } from '../../services/downloads.service';
import { toastError } from '../../stores/toasts';
import IconButton from '../ui/IconButton';

/** Hands over a picture on the server. `fileName` has no extension. */
export default function SavePhotoButton({ mediaKey, fileName, ...button }) {
  const downloads = useDownloads();
  const saving = useMutation({
    mutationFn: () => downloads.photo(mediaKey, fileName),
    onError: toastError,
  });
  return (
    <IconButton
      variant="circled"
      icon={HAND_OVER.icon}
      label={`${HAND_OVER.verb} photo`}
      disabled={saving.isPending}
      onPress={() => saving.mutate()}
      {...button}
    />
  );
}
