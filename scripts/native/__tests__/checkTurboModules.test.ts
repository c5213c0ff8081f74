import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { checkTurboModules } from '../checkTurboModules';
import { CODEGEN_DIRECTORY, runCodegen } from '../reactNativeCli';
import { KOTLIN_DIRECTORY, setUpProjectCopy } from './projectCopy';

const project = setUpProjectCopy();

describe('runCodegen', () => {
  test('throws when a spec has an unsupported type', () => {
    project.replaceText(
      'src/services/native/specs/NativePrivacyScreen.ts',
      'enabled: boolean',
      'enabled: symbol',
    );

    expect(() => runCodegen(project.root)).toThrow('Command failed');
  });
});

describe('checkTurboModules', () => {
  beforeAll(() => runCodegen(process.cwd()));
  beforeEach(() =>
    cpSync(CODEGEN_DIRECTORY, join(project.root, CODEGEN_DIRECTORY), {
      recursive: true,
    }),
  );

  test('reports a Kotlin parameter type that differs from the spec', () => {
    const path = `${KOTLIN_DIRECTORY}/BillingModule.kt`;
    project.replaceText(path, 'offerToken: String?', 'offerToken: String');

    expect(checkTurboModules(project.root)).toEqual([
      `${path}: expected override fun purchase(productId: String, offerToken: String?, promise: Promise)`,
    ]);
  });

  test('reports a missing Objective-C++ method', () => {
    const path = 'ios/Daykeep/Modules/PrivacyScreenModule.mm';
    project.replaceText(path, 'setEnabled:', 'setActive:');

    expect(checkTurboModules(project.root)).toEqual([
      `${path}: expected - (void)setEnabled:(BOOL)enabled`,
    ]);
  });

  test.each([
    [
      'Android',
      `${KOTLIN_DIRECTORY}/DaykeepPackage.kt`,
      'NativeBillingSpec.NAME to ::BillingModule',
    ],
    ['iOS', 'package.json', '"Billing": "BillingModule"'],
  ])('reports a module that %s does not register', (_, path, registration) => {
    project.replaceText(path, registration, '');

    expect(checkTurboModules(project.root)).toEqual([
      `${path}: expected ${registration}`,
    ]);
  });
});
