import { disk } from 'expo-file-system';
import { Component } from 'react';
import { Platform, View } from 'react-native';

const working = () => ({ granted: true, busy: false, picture: null, view: null });

/** What each platform makes of a code. Both give a UPC-A, which is an EAN-13 that begins with 0, as 12 digits. */
function reading(code) {
  const data = code.replace(/^0(?=\d{12}$)/, '');
  const retail = Platform.OS === 'android' && data.length === 12 ? 'upc_a' : 'ean13';
  const type = /^\d{12,13}$/.test(data) ? retail : 'qr';
  return { type, data, ...(Platform.OS === 'android' && { raw: data }) };
}

/** `picture` is the JPEG that the next shot gives. `show(...codes)` is one frame with those barcodes in it. */
export const lens = {
  ...working(),
  show(...codes) {
    const { onBarcodeScanned, barcodeScannerSettings } = lens.view.props;
    const readings = codes
      .map(reading)
      .filter(({ type }) => barcodeScannerSettings.barcodeTypes.includes(type));
    readings.slice(0, Platform.OS === 'android' ? 1 : undefined).forEach((each) => onBarcodeScanned(each));
  },
};

export const resetDouble = () => Object.assign(lens, working());

const permission = async () => ({ granted: lens.granted, canAskAgain: false });

export const Camera = { getCameraPermissionsAsync: permission, requestCameraPermissionsAsync: permission };

export class CameraView extends Component {
  componentDidMount() {
    lens.view = this;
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
