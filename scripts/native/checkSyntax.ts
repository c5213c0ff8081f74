import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { ANDROID_SOURCES, listFiles, readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser represents a missing token as a leaf without text. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

export function checkSyntax(root: string): string[] {
  return [
    ...listFiles(root, ANDROID_SOURCES, /\.kt$/),
    ...listFiles(root, 'ios', /\.swift$/),
  ].flatMap((path) => {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    return findErrorNodes(parse(language, readText(root, path)).root()).map(
      (node) => `${path}:${node.range().start.line + 1}: syntax error`,
    );
  });
}
