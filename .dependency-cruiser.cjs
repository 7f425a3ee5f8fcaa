const TEST_FILE = '\\.test\\.tsx?$';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport(
      'core-imports-no-workspace',
      { path: '^packages/core/', pathNot: TEST_FILE },
      { path: '^(packages/contract|apps)/' },
    ),
    forbidImport(
      'contract-imports-no-app',
      { path: '^packages/contract/', pathNot: TEST_FILE },
      { path: '^apps/' },
    ),
    forbidImport(
      'apps-are-independent',
      { path: '^apps/([^/]+)/', pathNot: TEST_FILE },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbidImport(
      'product-imports-no-tooling',
      { path: '^(apps|packages)/', pathNot: TEST_FILE },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport(
      'dev-imports-no-tests',
      { path: '^dev/', pathNot: TEST_FILE },
      { path: '^(test|bench)/' },
    ),
    forbidImport(
      'only-entry-points-import-device-adapters',
      { path: '^apps/mobile/src/', pathNot: ['^apps/mobile/src/device/', TEST_FILE] },
      { path: '^apps/mobile/src/device/' },
    ),
    forbidImport(
      'phone-code-imports-no-node-module',
      { path: '^(packages|apps/mobile/src)/', pathNot: TEST_FILE },
      { dependencyTypes: ['core'] },
    ),
    forbidImport(
      'no-runtime-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
