import { checkAutolinking } from '../checkAutolinking';
import { setUpProjectCopy } from './projectCopy';

const project = setUpProjectCopy();

test('reports a native dependency that one platform does not link', () => {
  project.writeFile(
    'react-native.config.js',
    "module.exports = { dependencies: { 'react-native-fs': { platforms: { ios: null } } } };",
  );

  expect(checkAutolinking(project.root)).toEqual([
    'react-native-fs is not linked on ios',
  ]);
});
