import path from 'node:path';

import ts from 'typescript';

const BANGLA = path.resolve('constants/translations/bn');
const OPTIONS = { strict: true, types: [], lib: ['lib.es5.d.ts'] };

/** What the type check says of the Bangla words, with one edit made to crash.ts. */
function typeErrorsAfter(edit) {
  const edited = path.join(BANGLA, 'crash.ts');
  const files = [edited, path.join(BANGLA, 'index.ts')];
  const host = ts.createCompilerHost(OPTIONS);
  host.readFile = (file) =>
    path.resolve(file) === edited ? edit(ts.sys.readFile(file)) : ts.sys.readFile(file);

  const program = ts.createProgram(files, OPTIONS, host);
  return files
    .flatMap((file) => program.getSemanticDiagnostics(program.getSourceFile(file)))
    .map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, ' '));
}

test('a missing translation fails the type check', () => {
  const errors = typeErrorsAfter((source) => source.replace(/goHome: .*/, ''));

  expect(errors).toEqual([expect.stringContaining("'goHome' is missing")]);
});

test('a missing group of translations fails the type check', () => {
  const errors = typeErrorsAfter(() => 'export {};');

  expect(errors).toEqual([expect.stringContaining("'crash' is missing")]);
});
