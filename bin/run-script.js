// Runs one of the project's TypeScript scripts from a fresh clone: `node bin/run-script.js SCRIPT [ARGUMENT...]`.
import { pathToFileURL } from 'node:url';
import { installPackages } from './launcher/checkout.js';
import { launch } from './launcher/launch.js';

launch(() => {
  installPackages();
  const [script] = process.argv.splice(2, 1);
  return pathToFileURL(script);
});
