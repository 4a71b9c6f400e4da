import model from '../../../assets/routerModel.json';
import { extractFeatures } from './features';
import { predictRoute } from './linearModel';

/** Creates the Router, which sends a question to 'general', 'weather' or 'calendar'. */
export function createRouter() {
  return {
    classify: async text => predictRoute(model, extractFeatures(text)),
  };
}
