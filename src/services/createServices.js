import { createAssistant } from './assistant/createAssistant';
import { createResponder } from './assistant/createResponder';
import { createRouter } from './assistant/router/createRouter';
import { createPdfService } from './pdf/createPdfService';
import { createRecognizer } from './recognizer/createRecognizer';

/**
 * Completes `deviceServices` with the services written in plain JavaScript. The
 * phone, the preview and the tests all call it. A service that `deviceServices`
 * already holds is kept, which is how a fake is handed in.
 */
export function createServices(deviceServices) {
  const services = { ...deviceServices };
  services.pdf ??= createPdfService(services);
  services.recognizer ??= createRecognizer(services);
  services.router ??= createRouter();
  services.assistant ??= createAssistant(services);
  services.responder ??= createResponder(services);
  return services;
}
