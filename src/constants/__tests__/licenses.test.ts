import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { LIBRARY_CREDITS } from '../licenses';

function readPackageFile(packageName, filePattern) {
  const directory = `node_modules/${packageName}`;
  const fileName = readdirSync(directory).find(name => filePattern.test(name));
  return readFileSync(`${directory}/${fileName}`, 'utf8');
}

it('credits every dependency', () => {
  expect(LIBRARY_CREDITS.map(([name]) => name)).toEqual(
    Object.keys(dependencies),
  );
});

it.each(LIBRARY_CREDITS)(
  'states the licence and holder that %s declares',
  (name, license, copyright) => {
    expect(JSON.parse(readPackageFile(name, /^package\.json$/)).license).toBe(
      license,
    );
    expect(readPackageFile(name, /^licen[cs]e/i)).toContain(copyright);
  },
);
