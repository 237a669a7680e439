import { createDeviceServices } from '@/adapters/deviceServices';
import { registerDeviceApp } from '@/registerDeviceApp';
import type { Runtime } from '@/usecases/runtime';

import { DevApp } from './DevApp';
import { createDevRuntime } from './devRuntime';
import { createDevWidgetPublisher } from './devWidgetPublisher';
import { DEV_APP_LINK_URL } from './standInServices';

const deviceServices = createDeviceServices();
const runtime: Runtime = createDevRuntime({
  ...deviceServices,
  appLinkUrl: DEV_APP_LINK_URL,
  widgetPublisher: createDevWidgetPublisher(
    deviceServices.widgetPublisher,
    () => deviceServices.clock.getTime() - runtime.services.clock.getTime(),
  ),
});
registerDeviceApp(runtime, DevApp);
