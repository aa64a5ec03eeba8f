// @gorhom/bottom-sheet 5.2.14 adds a Dimensions listener for each sheet and never removes it, so every result would
// stay in memory. This Babel plugin gives that effect its clean-up. It can go once the library has one.
const LEAKING_FILE = /@gorhom.bottom-sheet.*useAnimatedLayout/;

module.exports = ({ template }) => ({
  visitor: {
    ExpressionStatement(path, { filename }) {
      if (!LEAKING_FILE.test(filename) || !path.get('expression').isCallExpression()) return;
      if (!path.get('expression.callee').matchesPattern('Dimensions.addEventListener')) return;
      path.replaceWithMultiple(template.ast`
        const subscription = ${path.node.expression};
        return () => subscription.remove();
      `);
    },
  },
});
