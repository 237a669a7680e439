import type { SafetyTopic } from '../cards/cardTemplate';
import type { WeatherCondition } from '../weather/conditions';
import type { Outfit } from '../weather/outfit';

export interface Explainer {
  id: string;
  /** The weather conditions that open this explainer. */
  conditions: WeatherCondition[];
  /** The cards that open this explainer. */
  cardIds: string[];
  /** The user's own values for today, in display order. */
  readingIds: string[];
  /** What the mascot wears while it presents the explainer. */
  outfit: Outfit;
  safetyTopic?: SafetyTopic;
}
