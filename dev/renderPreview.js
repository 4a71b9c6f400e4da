import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { createPreviewServices } from './createPreviewServices';
import { applyFontScale } from './frame/fontScale';

export function renderPreview(parameters) {
  if (parameters.has('fontScale')) {
    applyFontScale(Number(parameters.get('fontScale')));
  }
  const services = createServices(createPreviewServices(parameters));
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}
