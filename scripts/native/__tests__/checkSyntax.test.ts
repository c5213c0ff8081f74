import { checkSyntax } from '../checkSyntax';
import { KOTLIN_DIRECTORY, setUpProjectCopy } from './projectCopy';

const project = setUpProjectCopy();

test.each([
  ['a Swift error node', 'ios/Daykeep/Broken.swift', 'let = = 1\n'],
  ['a missing Swift token', 'ios/Daykeep/Broken.swift', 'let a = f(1\n'],
  ['a Kotlin error node', `${KOTLIN_DIRECTORY}/Broken.kt`, 'val = = 1\n'],
  ['a missing Kotlin token', `${KOTLIN_DIRECTORY}/Broken.kt`, 'fun f( {}\n'],
])('reports %s', (_, path, source) => {
  project.writeFile(path, source);

  expect(checkSyntax(project.root)).toContain(`${path}:1: syntax error`);
});
