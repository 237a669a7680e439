import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/DetailScreen';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useLocalizer } from '@/hooks/useLocalizer';

interface MissingExplainerProps {
  onOpenToday(): void;
  onGoBack(): void;
}

export function MissingExplainer({ onOpenToday, onGoBack }: MissingExplainerProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <DetailScreen title={t('explainer.title')} onDismiss={onGoBack}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          expression="curious"
          badgeIcon="help"
          tone="info"
          title={t('explainer.notFound.title')}
          message={t('explainer.notFound.message')}
        >
          <Button
            icon="partly-sunny-outline"
            label={t('explainer.notFound.action')}
            onPress={onOpenToday}
          />
        </EmptyState>
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
