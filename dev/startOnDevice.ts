import { createDeviceServices } from '@/adapters/deviceServices';
import { registerApp } from '@/registerApp';

import { DevApp } from './DevApp';
import { createDevRuntime } from './devRuntime';
import { DEV_APP_LINK_URL } from './standInServices';

const runtime = createDevRuntime({ ...createDeviceServices(), appLinkUrl: DEV_APP_LINK_URL });
registerApp(runtime, DevApp);
