import { useEffect, useState } from 'react';
import { fileUri } from '../../device/files/files';
import Picture from './Picture';

/** A picture that is kept on this device. When `file` changes, the old one stays until the new one is found. */
export default function LocalImage({ file, ...picture }) {
  const [uri, setUri] = useState();
  useEffect(() => {
    let wanted = true;
    fileUri(file).then((found) => wanted && setUri(found ?? null));
    return () => {
      wanted = false;
    };
  }, [file]);
  return <Picture uri={uri} unavailable={uri === null} {...picture} />;
}
