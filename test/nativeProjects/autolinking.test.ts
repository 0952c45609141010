import {existsSync} from 'node:fs';
import {listAutolinkedLibraries} from './projectFiles';

const libraries = listAutolinkedLibraries();

it.each(['android', 'ios'])('links every native library on %s', platform => {
  expect(
    libraries
      .filter(({platforms}) => !platforms[platform])
      .map(({name}) => name),
  ).toEqual([]);
});

it('links the library that copies the icon font into both apps', () => {
  const fontLibraries = libraries.filter(({root}) =>
    existsSync(`${root}/fonts/MaterialDesignIcons.ttf`),
  );

  expect(fontLibraries).toHaveLength(1);
});
