import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { createPreviewServices } from './createPreviewServices';
import { suppressDragClicks } from './frame/dragClicks';
import { applyFontScale } from './frame/fontScale';

export function renderPreview(parameters) {
  suppressDragClicks();
  if (parameters.has('fontScale')) {
    applyFontScale(Number(parameters.get('fontScale')));
  }
  const services = createServices(createPreviewServices(parameters));
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}
