import { useNavigation } from '@react-navigation/native';

import { getConditionExplainerId, METRIC_EXPLAINER_IDS } from '@/domain/explainers/explainerIds';
import { getWeatherCondition } from '@/domain/weather/conditions';
import type { CurrentWeather } from '@/domain/weather/forecast';

import type { Metric } from './metrics';

export type ExplainerSubject = Metric | CurrentWeather;

/** Returns a function that opens the explainer of a metric or of a weather condition. */
export function useOpenExplainer(): (subject: ExplainerSubject) => void {
  const navigation = useNavigation();
  return (subject) =>
    navigation.navigate('Explainer', {
      explainerId:
        'topic' in subject
          ? METRIC_EXPLAINER_IDS[subject.topic]
          : getConditionExplainerId(getWeatherCondition(subject.code), subject.temp),
    });
}
