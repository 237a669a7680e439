import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/DetailScreen';
import { GroundBackdrop } from '@/components/sky/GroundBackdrop';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { SkyExplorer } from './SkyExplorer';

export function TonightScreen({ navigation }: ScreenProps<'Tonight'>): ReactElement {
  const { t } = useLocalizer();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  return (
    <GroundBackdrop>
      <DetailScreen title={t('sky.tonight.title')} onDismiss={navigation.goBack}>
        {isAfterFirstFrame && <SkyExplorer />}
      </DetailScreen>
    </GroundBackdrop>
  );
}
