import { readFileSync, readdirSync } from 'node:fs';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const SOURCE_DIRECTORY = `${__dirname}/..`;

// The value of an `icon` prop or property, or of an Icon's `name`.
const ICON_EXPRESSION = /(?:\bicon=|\bicon: |<Icon\s+name=)("[^"]*"|'[^']*'|\{[^}]*\})/g;

test('every icon named in the source is in the icon font', () => {
  const names = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /(?<!\.test)\.jsx?$/.test(path))
    .flatMap(path => [
      ...readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8').matchAll(ICON_EXPRESSION),
    ])
    .flatMap(([, expression]) => expression.match(/(?<=["'])[a-z-]+(?=["'])/g) ?? []);

  expect(names).toContain('magnet');
  expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});
