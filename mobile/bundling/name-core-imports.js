const { dirname, sep } = require('node:path');

const CORE_FOLDER = dirname(require.resolve('../../core/package.json')) + sep;

/**
 * Metro bundles whole modules, so one name taken from an index of `core` would bring all of `core` to the first screen.
 * This Babel plugin gives each name an import of its own, `import { isAdmin } from '@form-approval/core?export=isAdmin'`,
 * which `resolve-named-export.js` leads to the file that declares it. Babel cannot name that file itself, because its
 * output is cached and would go stale when a declaration moves.
 */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration(path, { filename }) {
      const { source, specifiers } = path.node;
      const isWithinCore = filename.startsWith(CORE_FOLDER) && /^\.[\w./-]*$/.test(source.value);
      if (source.value !== '@form-approval/core' && !isWithinCore) return;
      if (specifiers.length === 0 || !specifiers.every((one) => types.isImportSpecifier(one))) return;
      path.replaceWithMultiple(
        specifiers.map((one) =>
          types.importDeclaration([one], types.stringLiteral(`${source.value}?export=${one.imported.name}`)),
        ),
      );
    },
  },
});
