import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/App';
import { layoutStyles } from '@/components/layoutStyles';
import type { Runtime } from '@/usecases/runtime';

import { devSettings } from './devSettings';
import { DevPanel } from './panel/DevPanel';
import { prepareDevState } from './prepareDevState';

export function DevApp({ runtime }: { runtime: Runtime }): ReactElement | null {
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    void prepareDevState(runtime).finally(() => setIsPrepared(true));
  }, [runtime]);

  if (!isPrepared) return null;
  return (
    <View style={layoutStyles.fill}>
      <App runtime={runtime} />
      {devSettings.getState().panel !== 'hidden' && <DevPanel runtime={runtime} />}
    </View>
  );
}
