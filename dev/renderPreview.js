import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createServices } from '../src/services/createServices';
import { createPreviewServices } from './createPreviewServices';

export function renderPreview(parameters) {
  const services = createServices(createPreviewServices(parameters));
  createRoot(document.getElementById('root')).render(
    <App services={services} />,
  );
}
