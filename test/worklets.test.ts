// The browser and Jest run worklets on the JS thread, where calling any function works.
import { join, relative } from 'node:path';
import ts from 'typescript';

const PROJECT = join(__dirname, '..');
const RUNS_ON_UI =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback)$|^Gesture\.[^]*\.on[A-Z]\w+$/;

function isWorklet(node) {
  if (!node || !ts.isFunctionLike(node)) return false;
  if (node.body?.statements?.[0]?.getText() === "'worklet';") return true;
  const callee = ts.isCallExpression(node.parent) ? node.parent.expression.getText() : '';
  return RUNS_ON_UI.test(callee) && !callee.includes('runOnJS(true)');
}

/** The app's own functions that worklets call, each with whether it is a worklet too. */
function callsFromWorklets() {
  const { options, fileNames } = ts.getParsedCommandLineOfConfigFile(
    join(PROJECT, 'tsconfig.json'),
    {},
    ts.sys,
  );
  const roots = fileNames.filter(name =>
    /'worklet'|reanimated|gesture-handler/.test(ts.sys.readFile(name)),
  );
  const program = ts.createProgram(roots, options);
  const checker = program.getTypeChecker();
  const calls = [];

  function visit(node, isInWorklet) {
    const target =
      isInWorklet && ts.isCallExpression(node) && checker.getResolvedSignature(node)?.declaration;
    if (target && !target.getSourceFile().isDeclarationFile) {
      calls.push({
        call: `${relative(PROJECT, node.getSourceFile().fileName)}: ${node.expression.getText()}`,
        isSafe: !!ts.findAncestor(target, isWorklet),
      });
    }
    ts.forEachChild(node, child => visit(child, isInWorklet || isWorklet(node)));
  }
  roots.forEach(name => visit(program.getSourceFile(name), false));
  return calls;
}

test('worklets call only worklets', () => {
  const calls = callsFromWorklets();
  expect(calls.length).toBeGreaterThan(20);
  expect(calls.filter(({ isSafe }) => !isSafe)).toEqual([]);
});
