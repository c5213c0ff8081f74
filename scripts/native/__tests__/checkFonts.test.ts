import { checkFonts } from '../checkFonts';
import { ANDROID_MAIN, setUpProjectCopy } from './projectCopy';

const project = setUpProjectCopy();

test('reports a font that Info.plist omits', () => {
  project.replaceText(
    'ios/Daykeep/Info.plist',
    '<string>Montserrat-Bold.ttf</string>',
    '',
  );

  expect(checkFonts(project.root)).toEqual([
    'ios/Daykeep/Info.plist: UIAppFonts omits Montserrat-Bold.ttf',
  ]);
});

test('reports an Android copy that differs from its source', () => {
  const path = `${ANDROID_MAIN}/assets/fonts/Montserrat-Bold.ttf`;
  project.writeFile(path, '');

  expect(checkFonts(project.root)).toEqual([
    `${path}: expected a copy of src/assets/fonts/Montserrat-Bold.ttf`,
  ]);
});
