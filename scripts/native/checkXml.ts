import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator, type ValidationError } from 'fast-xml-validator';

import { ANDROID_SOURCES, listFiles, readText } from './projectFiles';

/** An element as `preserveOrder` represents it: `{ tagName: children }`. */
type XmlElement = Record<string, XmlElement[]>;

const PLIST_FILE = /\.(entitlements|plist|xcprivacy)$/;
const PLIST_SCALAR_TAG = /^(data|date|false|integer|real|string|true)$/;

function isPlistValue(element: XmlElement): boolean {
  const { array, dict } = element;
  if (array) {
    return array.every(isPlistValue);
  }
  if (dict) {
    return (
      dict.length % 2 === 0 &&
      dict.every((child, index) =>
        index % 2 === 0 ? 'key' in child : isPlistValue(child),
      )
    );
  }
  return Object.keys(element).every((tag) => PLIST_SCALAR_TAG.test(tag));
}

function isPlist(xml: string): boolean {
  const parser = new XMLParser({
    ignoreDeclaration: true,
    preserveOrder: true,
  });
  const [document] = parser.parse(xml) as XmlElement[];
  return document?.plist?.length === 1 && document.plist.every(isPlistValue);
}

export function checkXml(root: string): string[] {
  return [
    ...listFiles(root, ANDROID_SOURCES, /\.xml$/),
    ...listFiles(root, 'ios', /\.(storyboard|xcscheme)$/),
    ...listFiles(root, 'ios', PLIST_FILE),
  ].flatMap((path) => {
    const xml = readText(root, path);
    try {
      SyntaxValidator.validate(xml);
    } catch (error) {
      const { line, message } = error as ValidationError;
      return [`${path}:${line}: ${message}`];
    }
    return PLIST_FILE.test(path) && !isPlist(xml)
      ? [`${path}: invalid property list structure`]
      : [];
  });
}
