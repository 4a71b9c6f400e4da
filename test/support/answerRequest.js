import { buildRequest } from '../builders/requestBuilder';
import { createTestServices } from './createTestServices';

/** Answers through the app's own responder, over an in-memory device. */
export function answerRequest(requestOverrides, serviceOverrides, options) {
  const { responder } = createTestServices(serviceOverrides);
  return responder.answerRequest(buildRequest(requestOverrides), options);
}
