import type { ReactElement } from 'react';

import { DetailScreen } from '@/components/DetailScreen';
import { Skeleton } from '@/components/Skeleton';
import { GroundBackdrop } from '@/components/sky/GroundBackdrop';
import { useIsAfterFirstFrame } from '@/hooks/useIsAfterFirstFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ScreenProps } from '@/navigation/routes';

import { SkyExplorer } from './SkyExplorer';

const SKELETON_HEIGHT = 420;

export function TonightScreen({ navigation }: ScreenProps<'Tonight'>): ReactElement {
  const { t } = useLocalizer();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  return (
    <GroundBackdrop>
      <DetailScreen title={t('sky.tonight.title')} onDismiss={navigation.goBack}>
        {isAfterFirstFrame ? (
          <SkyExplorer />
        ) : (
          <Skeleton height={SKELETON_HEIGHT} borderRadius={0} />
        )}
      </DetailScreen>
    </GroundBackdrop>
  );
}
