const { relative, sep } = require('node:path');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];

/** Returns those of the absolute `sourcePaths` that a release bundle must not contain. */
function findDevelopmentSources(sourcePaths, projectRoot) {
  return sourcePaths.filter(sourcePath => {
    const segments = relative(projectRoot, sourcePath).split(sep);
    return DEVELOPMENT_DIRECTORIES.includes(segments[0]) || segments.includes('react-native-web');
  });
}

module.exports = { findDevelopmentSources };
