import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { findCardExplainerId } from '@/domain/explainers/explainerIds';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { isCalendarEvent } from '@/domain/skyView/eventList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

/** How to watch a visible event, and the link to its explainer. */
export function ViewingAdvice({ event }: { event: SkyEvent }): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const explainerId = findCardExplainerId(event.cardTemplateId);
  const topic = event.measurements.phase === 'newMoon' ? 'newMoon' : event.kind;
  const title = t(isCalendarEvent(event) ? 'sky.detail.activityTitle' : 'sky.detail.adviceTitle');
  return (
    <ListGroup title={event.visibleHere ? title : undefined}>
      {event.visibleHere && (
        <AppText color="textSecondary" maxFontScale={1.6} style={styles.advice}>
          {t(`sky.advice.${topic}`)}
        </AppText>
      )}
      {explainerId !== undefined && (
        <LinkRow
          icon="bulb"
          title={t('sky.detail.explainer')}
          onPress={() => navigation.navigate('Explainer', { explainerId })}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  advice: { paddingVertical: spacing.md },
});
