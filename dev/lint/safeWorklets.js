// A browser runs worklets on its one JavaScript thread, so these mistakes throw only on a phone.
import ts from 'typescript';

/** The Babel plugin compiles the callbacks of these into worklets with no directive. */
const WORKLET_CALLERS =
  /^(use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI\w*)$/;
const WORKLET_OBJECT_CALLERS =
  /^use((Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture|AnimatedScrollHandler)$/;
const SCHEDULERS = /^(scheduleOnRN|runOnJS)$/;
/** Where the functions that the UI runtime provides are declared. */
const UI_RUNTIME_DECLARATIONS =
  /node_modules\/(typescript\/lib|react-native\/src\/types|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//;

const hasDirective = (node) => /^['"]worklet['"]/.test((node.body ?? node).statements?.[0]?.getText() ?? '');
/** A callback property with a `@worklet` JSDoc tag may be called by a worklet, and must be given one. */
const hasWorkletTag = (declaration) => ts.getJSDocTags(declaration).some(({ tagName }) => tagName.text === 'worklet');
const isWithin = (node, ancestor) => Boolean(ts.findAncestor(node, (each) => each === ancestor));
const getEnclosingFunction = (node) => ts.findAncestor(node.parent, ts.isFunctionLike);
const runsOnJs = (options) => options.properties.some((property) => property.getText() === 'runOnJS: true');

function visitDescendants(node, visit) {
  ts.forEachChild(node, (child) => {
    if (ts.isTypeNode(child)) return;
    visit(child);
    visitDescendants(child, visit);
  });
}

export const safeWorklets = {
  meta: {
    type: 'problem',
    messages: {
      notWorklet:
        "{{name}} is not a worklet, so the UI thread cannot call it. Give it a 'worklet' directive or use scheduleOnRN.",
      capturedEarly: 'A worklet captures {{name}} when it is defined, so {{name}} must be declared above it.',
      workletExpected: "{{name}} is called on the UI thread, so its value needs a 'worklet' directive.",
      scheduledLocal: 'scheduleOnRN needs a function that is defined outside the worklet.',
    },
  },

  create(context) {
    const { program, esTreeNodeToTSNodeMap, tsNodeToESTreeNodeMap } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();
    const sourceFile = esTreeNodeToTSNodeMap.get(context.sourceCode.ast);
    const worklets = new Set();

    const getFunction = (node) =>
      checker.getTypeAtLocation(node).getNonNullableType().getCallSignatures()[0]?.declaration;
    const isInWorklet = (node) => Boolean(ts.findAncestor(node, (each) => worklets.has(each) || hasDirective(each)));
    const report = (node, messageId) =>
      context.report({ node: tsNodeToESTreeNodeMap.get(node), messageId, data: { name: node.getText() } });

    function listImplicitWorklets(call) {
      const callee = call.expression.getText();
      const [options] = call.arguments;
      if (WORKLET_OBJECT_CALLERS.test(callee) && options && ts.isObjectLiteralExpression(options)) {
        return runsOnJs(options) ? [] : options.properties.map(getFunction);
      }
      return WORKLET_CALLERS.test(callee) ? call.arguments.map(getFunction) : [];
    }

    function collectWorklets(node) {
      if (ts.isFunctionLike(node) && (hasDirective(node) || hasDirective(sourceFile))) worklets.add(node);
      if (!ts.isCallExpression(node)) return;
      for (const callback of listImplicitWorklets(node)) {
        if (callback?.body && callback.getSourceFile() === sourceFile) worklets.add(callback);
      }
    }

    function isJsOnlyFunction(node) {
      const declaration = getFunction(node);
      if (!declaration || isInWorklet(declaration) || hasWorkletTag(declaration.parent)) return false;
      return !UI_RUNTIME_DECLARATIONS.test(declaration.getSourceFile().fileName);
    }

    function checkProperty({ name, parent }) {
      if (!isJsOnlyFunction(name)) return;
      const declarations = checker.getContextualType(parent)?.getProperty(name.getText())?.declarations ?? [];
      if (declarations.some(hasWorkletTag)) report(name, 'workletExpected');
    }

    function checkCall(call, worklet) {
      if (SCHEDULERS.test(call.expression.getText())) {
        const [callback] = call.arguments;
        if (isWithin(getFunction(callback), worklet)) report(callback, 'scheduledLocal');
        return;
      }
      for (const node of [call.expression, ...call.arguments]) {
        if (isJsOnlyFunction(node)) report(node, 'notWorklet');
      }
    }

    function checkCapture(identifier, worklet) {
      const symbol =
        checker.getShorthandAssignmentValueSymbol(identifier.parent) ?? checker.getSymbolAtLocation(identifier);
      const declaration = symbol?.valueDeclaration;
      if (!declaration || !(symbol.flags & (ts.SymbolFlags.Variable | ts.SymbolFlags.Function))) return;
      const isDeclaredBelow = declaration.getSourceFile() === sourceFile && declaration.pos >= worklet.end;
      if (isDeclaredBelow && getEnclosingFunction(declaration) === getEnclosingFunction(worklet)) {
        report(identifier, 'capturedEarly');
      }
    }

    return {
      Program() {
        visitDescendants(sourceFile, collectWorklets);
        visitDescendants(sourceFile, (node) => {
          if (ts.isObjectLiteralElement(node) && node.name) checkProperty(node);
        });
        const outermostWorklets = [...worklets].filter(
          (worklet) => !ts.findAncestor(worklet.parent, (each) => worklets.has(each)),
        );
        for (const worklet of outermostWorklets) {
          visitDescendants(worklet, (node) => {
            if (ts.isCallExpression(node)) checkCall(node, worklet);
            if (ts.isIdentifier(node)) checkCapture(node, worklet);
          });
        }
      },
    };
  },
};
