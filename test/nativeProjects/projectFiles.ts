import {DOMParser} from '@xmldom/xmldom';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

export const readText = path => readFileSync(path, 'utf8');

/** Returns the attributes, tag name and text of each matching element. */
export function parseElements(xml, tagName = '*') {
  const elements = new DOMParser()
    .parseFromString(xml, 'text/xml')
    .getElementsByTagName(tagName);
  return Array.from(elements, element => ({
    ...Object.fromEntries(
      Array.from(element.attributes, ({name, value}) => [name, value]),
    ),
    tagName: element.tagName,
    text: element.textContent,
  }));
}

export const readElements = (path, tagName) =>
  parseElements(readText(path), tagName);

export function listAutolinkedLibraries() {
  const output = execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'config',
  ]);
  return Object.values(JSON.parse(output).dependencies);
}
