import { useMediaUri } from '../../services/media.service';
import Picture from './Picture';

/** A picture on the server, sized by `style`. Also takes `label` and `resizeMode`. */
export default function RemoteImage({ mediaKey, thumb, ...picture }) {
  const { data, isError, error } = useMediaUri(mediaKey, { thumb });
  const fault = error?.file && error.message;
  return <Picture uri={data} unavailable={isError} fault={fault} compact={thumb} {...picture} />;
}
