import catalogue from '@/data/explainers/catalogue.json';

import type { Explainer } from './explainer';

/** Every explainer, without its texts. Tests validate the JSON, so it is not validated at launch. */
export const EXPLAINERS = catalogue as Explainer[];

export function findExplainer(explainerId: string): Explainer | undefined {
  return EXPLAINERS.find(({ id }) => id === explainerId);
}
