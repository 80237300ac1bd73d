// Prints the folder of the Node that the launcher chose, for a shell script to put on its PATH.
import { dirname } from 'node:path';

console.log(dirname(process.execPath));
