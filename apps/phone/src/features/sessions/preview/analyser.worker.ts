import { expose } from 'comlink';
import { analyseFile } from './analyse-file.ts';

expose(analyseFile);
