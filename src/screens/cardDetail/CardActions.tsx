import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { findCardExplainerId } from '@/domain/explainers/explainerIds';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { spacing } from '@/styles/tokens';

import type { ShareStatus } from './useShareCard';

interface CardActionsProps {
  cardId: string;
  shareStatus: ShareStatus;
  onShare(): void;
}

export function CardActions({ cardId, shareStatus, onShare }: CardActionsProps): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const explainerId = findCardExplainerId(cardId);
  const failureMessage = shareStatus === 'failed' ? t('share.failed') : null;
  useAnnouncement(failureMessage);
  return (
    <>
      {failureMessage !== null && (
        <Notice tone="danger" icon="alert-circle" text={failureMessage} />
      )}
      <View style={styles.buttons}>
        {explainerId !== undefined && (
          <Button
            variant="secondary"
            icon="bulb-outline"
            label={t('card.howItForms')}
            onPress={() => navigation.navigate('Explainer', { explainerId })}
            style={styles.button}
          />
        )}
        <Button
          icon="share-outline"
          label={t('share.action')}
          isBusy={shareStatus === 'sharing'}
          onPress={onShare}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
