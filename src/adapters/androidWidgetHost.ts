import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { getSnapshotAt, WIDGET_NAMES, type WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';

import type { WidgetHost } from './widgetHost';
import { widgetSnapshotSchema } from './widgetSnapshotSchema';

function getStorageKey(widgetName: string): string {
  return `skyfolio.widgets.${widgetName}`;
}

/** Resolves to `null` for an absent, unreadable or invalid value; the next daily job replaces it. */
async function readSnapshots(widgetName: string): Promise<WidgetSnapshot[] | null> {
  try {
    const text = await AsyncStorage.getItem(getStorageKey(widgetName));
    return text === null ? null : widgetSnapshotSchema.array().nonempty().parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function renderCurrentSnapshot(
  snapshots: WidgetSnapshot[],
  { width, height }: WidgetInfo,
): WidgetRepresentation {
  const viewport = { width, height, fontScale: PixelRatio.getFontScale() };
  return renderAndroidWidget(getSnapshotAt(snapshots, Date.now()), viewport);
}

/** Android has no timelines. It starts a headless task periodically, which reads the stored one. */
export const androidWidgetHost: WidgetHost = {
  registerWidgets(getSetupContent) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      const storedSnapshots = await readSnapshots(widgetInfo.widgetName);
      const snapshots = storedSnapshots ?? [{ time: Date.now(), content: getSetupContent() }];
      renderWidget(renderCurrentSnapshot(snapshots, widgetInfo));
    });
  },

  async publishTimeline(timeline) {
    await Promise.all(
      WIDGET_NAMES.flatMap((widgetName) => [
        AsyncStorage.setItem(getStorageKey(widgetName), JSON.stringify(timeline[widgetName])),
        requestWidgetUpdate({
          widgetName,
          renderWidget: (widgetInfo) => renderCurrentSnapshot(timeline[widgetName], widgetInfo),
        }),
      ]),
    );
  },
};
