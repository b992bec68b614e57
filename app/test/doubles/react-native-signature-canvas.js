// The WebView's side of the pad. A test draws with `fireEvent(pad, 'stroke', points)`.
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

async function transparentPng(groups) {
  const lines = groups.map(
    ({ points }) => `<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="350" height="175" fill="none" stroke="#000" stroke-width="3">${lines}</svg>`;
  const png = await require('sharp')(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

export default function SignatureCanvas({ ref, onLoadEnd, onEnd, onGetData, onOK, onEmpty }) {
  const [groups] = useState([]);
  const loaded = useEffectEvent(onLoadEnd);
  const postData = () => Promise.resolve(JSON.stringify(groups)).then(onGetData);

  useImperativeHandle(ref, () => ({
    getData: postData,
    clearSignature: () => groups.splice(0),
    readSignature: () => (groups.length ? transparentPng(groups).then(onOK) : onEmpty()),
    fromData(given) {
      groups.splice(0, groups.length, ...given);
      postData();
    },
  }));

  useEffect(() => {
    loaded();
  }, []);

  function stroke(points) {
    groups.push({ points: points.map(([x, y], time) => ({ x, y, time })) });
    onEnd();
  }

  return <View testID="signature-canvas" groups={groups} onStroke={stroke} />;
}
