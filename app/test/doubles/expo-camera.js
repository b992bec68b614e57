import { disk } from 'expo-file-system';
import { Component } from 'react';
import { View } from 'react-native';

const working = () => ({ granted: true, busy: false, picture: null });

/** `picture` is the JPEG that the next shot gives. */
export const lens = working();

export const resetDouble = () => Object.assign(lens, working());

const permission = async () => ({ granted: lens.granted, canAskAgain: false });

export const Camera = { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: permission };

export class CameraView extends Component {
  componentDidMount() {
    this.opening = setTimeout(() => {
      this.ready = lens.granted && !lens.busy;
      if (this.ready) this.props.onCameraReady();
      else this.props.onMountError({ message: 'Camera could not be started' });
    });
  }

  componentWillUnmount() {
    clearTimeout(this.opening);
    this.unmounted = true;
  }

  async takePictureAsync() {
    if (!this.ready || this.shooting) throw new Error('Camera is not ready yet');
    this.shooting = true;
    await new Promise((resolve) => setTimeout(resolve, 10));
    this.shooting = false;
    if (this.unmounted) throw new Error('Camera unmounted during taking photo process');
    return { uri: disk.writeToCache(lens.picture, 'jpg').uri, format: 'jpg' };
  }

  render() {
    return <View testID="camera" {...this.props} />;
  }
}
