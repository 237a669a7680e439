import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { LaunchOptions } from '@playwright/test';
import sirv from 'sirv';
import which from 'which';

/** Uses the executable in `CHROMIUM_PATH`, or else `chromium` from `PATH`. */
export function getChromiumOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}

export interface StaticServer {
  url: string;
  close(): void;
}

/** Serves the single-page app in `directory` on a free loopback port. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  // Expo exports assets from outside the project root under directory names with dots.
  const server = createServer(sirv(directory, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
