import { findDevelopmentSources } from '../../scripts/native/findDevelopmentSources';

const PROJECT_ROOT = '/home/dev/curvelift';

test.each([
  'dev/samples/plot.png',
  'test/support/fixtures.js',
  'bench/speed/run.js',
  'node_modules/react-native-web/dist/index.js',
])('%s is rejected in a release bundle', path => {
  const sourcePaths = [`${PROJECT_ROOT}/${path}`];
  expect(findDevelopmentSources(sourcePaths, PROJECT_ROOT)).toEqual(sourcePaths);
});

test.each(['index.js', 'src/features/device/files.js', 'node_modules/library/dev/index.js'])(
  '%s is accepted in a release bundle',
  path => {
    expect(findDevelopmentSources([`${PROJECT_ROOT}/${path}`], PROJECT_ROOT)).toEqual([]);
  },
);
