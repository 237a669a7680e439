import type { SafetyTopic } from '../cards/cardTemplate';
import type { LocalizedFields } from '../locale/locale';
import type { WeatherCondition } from '../weather/conditions';
import type { Outfit } from '../weather/outfit';
import type { ReadingId } from './readings';

export interface Explainer {
  id: string;
  /** The weather conditions that open this explainer. */
  conditions: WeatherCondition[];
  /** The cards that open this explainer. */
  cardIds: string[];
  /** The user's own values for today, in display order. */
  readingIds: ReadingId[];
  /** What the mascot wears while it presents the explainer. */
  outfit: Outfit;
  safetyTopic?: SafetyTopic;
}

/** `intro` is the mascot's opening line, and `activity` is something safe to try or look for. */
interface ExplainerText extends LocalizedFields<'title' | 'intro' | 'activity'> {
  steps: LocalizedFields<'text'>[];
}

/** `diagram` describes the diagram for screen readers. */
export interface ExplainerContent extends LocalizedFields<'diagram'> {
  standard: ExplainerText;
  /** Has the same steps as `standard`, because both share one diagram. */
  kids: ExplainerText;
}
