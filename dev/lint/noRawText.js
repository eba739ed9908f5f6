// A browser draws text wherever it is. React Native draws it only inside a Text.
import ts from 'typescript';

const TEXT_COMPONENTS = /^(\w*Text|Span)$/;

/** React skips an empty string, as in `name && <Label />`, but renders the 0 of `count && <Label />`. */
const isRenderedAsText = (type) =>
  type.flags & (ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike) && type.value !== '';

export const noRawText = {
  meta: { type: 'problem', messages: { rawText: 'A string or number must be rendered inside a Text.' } },

  create(context) {
    const { getTypeAtLocation } = context.sourceCode.parserServices;
    const isInsideText = (node) => TEXT_COMPONENTS.test(context.sourceCode.getText(node.parent.openingElement.name));

    return {
      'JSXElement > JSXText[value=/\\S/]'(node) {
        if (!isInsideText(node)) context.report({ node, messageId: 'rawText' });
      },
      'JSXElement > JSXExpressionContainer[expression.type!="JSXEmptyExpression"]'(node) {
        if (isInsideText(node)) return;
        const type = getTypeAtLocation(node.expression);
        const members = type.isUnion() ? type.types : [type];
        // Only ReactNode includes bigint. Its value is checked where it is written.
        const isReactNode = members.some(({ flags }) => flags & ts.TypeFlags.BigIntLike);
        if (!isReactNode && members.some(isRenderedAsText)) context.report({ node, messageId: 'rawText' });
      },
    };
  },
};
