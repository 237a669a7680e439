import { createDeviceServices } from '@/adapters/deviceServices';
import { registerApp } from '@/registerApp';

import { DevApp } from './DevApp';
import { createDevRuntime } from './devRuntime';

const runtime = createDevRuntime(createDeviceServices());
registerApp(runtime, DevApp);
