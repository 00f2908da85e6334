const { readFileSync } = require('node:fs');

const { parse } = require('@babel/parser');

/** By source text, so that a file edited while Metro runs is read anew. */
const parsedExports = new Map();

function exportsOf(file) {
  const text = readFileSync(file, 'utf8');
  if (!parsedExports.has(text)) {
    const { program } = parse(text, { sourceType: 'module', plugins: ['typescript'] });
    const exported = program.body.filter(({ exportKind }) => exportKind === 'value');
    parsedExports.set(text, exported);
  }
  return parsedExports.get(text);
}

/** Follows `export … from` to the file that has the name itself. Undefined if `file` does not export it. */
function findExporter(file, name, resolveFrom) {
  for (const { type, source, specifiers = [], declaration } of exportsOf(file)) {
    const specifier = specifiers.find(({ exported }) => exported.name === name);
    const declared = declaration?.declarations ?? [declaration];
    if (type === 'ExportAllDeclaration' || (source && specifier?.local?.name === name)) {
      const exporter = findExporter(resolveFrom(file, source.value), name, resolveFrom);
      if (exporter) return exporter;
    } else if (specifier || declared.some((one) => one?.id.name === name)) {
      return file;
    }
  }
  return undefined;
}

/** A Metro resolver that also understands the imports that `name-core-imports.js` writes. */
module.exports = function resolveNamedExport(context, request, platform) {
  const [moduleName, name] = request.split('?export=');
  const resolution = context.resolveRequest(context, moduleName, platform);
  if (!name) return resolution;
  const resolveFrom = (originModulePath, source) =>
    context.resolveRequest({ ...context, originModulePath }, source, platform).filePath;
  return { ...resolution, filePath: findExporter(resolution.filePath, name, resolveFrom) ?? resolution.filePath };
};
