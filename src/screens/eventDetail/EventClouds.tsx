import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { StaleOutlookNotice } from '@/components/sky/StaleOutlookNotice';
import type { SkyEvent } from '@/domain/sky/skyEvent';
import { findCloudOutlook, listCloudHours } from '@/domain/skyView/cloudOutlook';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useForecast } from '@/state/useForecast';
import { useNow } from '@/state/useNow';
import { usePlace } from '@/state/usePlace';
import { spacing } from '@/styles/tokens';

import { CloudChart } from './CloudChart';

/** Renders nothing for an event without a cloud outlook. */
export function EventClouds({ event }: { event: SkyEvent }): ReactElement | null {
  const { t } = useLocalizer();
  const { timezone } = usePlace();
  const now = useNow();
  const forecast = useForecast();
  const outlook = findCloudOutlook(event, forecast);
  if (!outlook || event.end <= now) return null;

  return (
    <ListGroup title={t('sky.clouds.title')}>
      <View style={styles.content}>
        <AppText variant="detail" color="textSecondary">
          {t(`sky.clouds.summary.${outlook}`)}
        </AppText>
        <CloudChart hours={listCloudHours(forecast, event)} peak={event.peak} timezone={timezone} />
        <StaleOutlookNotice forecast={forecast} now={now} timezone={timezone} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: 10 },
});
