import { useEffect } from 'react';
import { onCameraChance, openCameraSettings } from '../../device/camera/camera';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';

const WHY = 'Proof of delivery needs a photo from the camera, so it cannot be submitted without one.';
const HOW_TO_ALLOW = openCameraSettings
  ? 'Allow the camera in Settings, then come back.'
  : 'Allow the camera in this site’s settings, at the left of the address bar.';

const PROBLEMS = {
  denied: { title: 'Camera access is off', remedy: HOW_TO_ALLOW },
  missing: { title: 'No camera found', remedy: 'Connect a camera, or use a phone.' },
  busy: { title: 'The camera will not start', remedy: 'Close any other app that is using it.' },
  reader: { title: 'The scanner did not load', remedy: 'Try again with a signal, or type the code.' },
  insecure: {
    title: 'The camera needs a secure address',
    remedy: 'Browsers allow it only over HTTPS. Ask your admin for an https:// address.',
  },
};

const SETTINGS = openCameraSettings && { title: 'Open settings', onPress: openCameraSettings };

function wordsFor({ kind, required }) {
  const { title, remedy } = PROBLEMS[kind];
  return { title, message: required ? `${WHY} ${remedy}` : remedy };
}

/** For the form, once the camera is closed. */
export function CameraProblemNotice(problem) {
  return <Notice tone="warning" icon="videocam-off-outline" {...wordsFor(problem)} action={SETTINGS} />;
}

/** Says why there is no picture, and calls `onRetry` as soon as that may have changed. */
export default function CameraProblem({ onRetry, ...problem }) {
  useEffect(() => onCameraChance(onRetry), [onRetry]);
  const { title, message } = wordsFor(problem);
  return (
    <EmptyState
      icon="videocam-off-outline"
      title={title}
      hint={message}
      action={SETTINGS && { ...SETTINGS, variant: 'primary', icon: 'settings-outline' }}
    >
      <Button variant="secondary" icon="refresh" title="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
