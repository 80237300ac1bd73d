#!/usr/bin/env node
// The launcher is plain JavaScript, so that a Node too old for the product can still set up a newer one.
import { buildWebApp, installPackages, isCheckout } from './launcher/checkout.js';
import { launch } from './launcher/launch.js';

launch(() => {
  if (!isCheckout()) return new URL('../dist/server/main.js', import.meta.url);
  installPackages();
  if (process.argv[2] === 'serve' && !process.env.PUMPFOIL_WEB_DIR) buildWebApp();
  return new URL('../apps/server/src/cli/main.ts', import.meta.url);
});
