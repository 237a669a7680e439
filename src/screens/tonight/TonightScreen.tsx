import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/DetailScreen';
import { GroundBackdrop } from '@/components/sky/GroundBackdrop';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { SkyExplorer } from './SkyExplorer';

export function TonightScreen({ navigation }: ScreenProps<'Tonight'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <GroundBackdrop>
      <DetailScreen title={t('sky.tonight.title')} onDismiss={navigation.goBack}>
        <SkyExplorer />
      </DetailScreen>
    </GroundBackdrop>
  );
}
