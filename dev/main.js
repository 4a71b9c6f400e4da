import { getFrameSize, renderDeviceFrame } from './frame/deviceFrame';

const parameters = new URLSearchParams(window.location.search);
const frameSize = getFrameSize(parameters.get('size'));

if (frameSize) {
  renderDeviceFrame(frameSize);
} else {
  import('./renderPreview').then(({ renderPreview }) =>
    renderPreview(parameters),
  );
}
