import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseRrFile} from '../../dev/strap/parseRrFile';

const readText = path =>
  readFileSync(join(process.env.RECORDINGS_DIR, path), 'utf8');

export const readJson = path => JSON.parse(readText(path));

export const readRrIntervals = path => parseRrFile(readText(path));
