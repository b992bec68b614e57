import { useMutation } from '@tanstack/react-query';
import { HAND_OVER, useDownloads } from '../../services/downloads.service';
import { showToast } from '../../stores/toasts';
import IconButton from '../ui/IconButton';

/** Hands over a picture on the server. `fileName` has no extension. */
export default function SavePhotoButton({ mediaKey, fileName, ...button }) {
  const downloads = useDownloads();
  const saving = useMutation({
    mutationFn: () => downloads.photo(mediaKey, fileName),
    onError: ({ message }) => showToast(message, { tone: 'danger' }),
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
