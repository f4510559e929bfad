// Imports run one way. docs/contributor/architecture.md has the layers.
const CORE = '^packages/core/src/';
const SERVER = '^apps/server/src/';
const APP = '^apps/mobile/src/';

/** Each layer, lowest first, may import only from those before it. */
const layers = (root, names) =>
  names.slice(0, -1).map((name, at) => ({
    name: 'one-way',
    from: { path: `${root}(${name})/` },
    to: { path: `${root}(${names.slice(at + 1).join('|')})/` },
  }));

const rules = [
  { name: 'no-folder-cycle', scope: 'folder', from: { path: '^(apps|packages)/' }, to: { circular: true } },
  ...layers(CORE, ['values', 'accounts|imaging', 'instruments', 'records', 'views']),
  ...layers(SERVER, ['platform', 'resources', 'jobs', 'demo', 'cli']),
  ...layers(APP, ['constants', 'services', 'state', 'components', 'features', 'navigation']),
  {
    name: 'features-stand-apart',
    from: { path: `${APP}features/([^/]+)/` },
    to: { path: `${APP}features/`, pathNot: `${APP}features/$1/` },
  },
  { name: 'routes-name-screens', from: { path: '^apps/mobile/app/' }, to: { path: `${APP}services/` } },
  {
    name: 'apps-stand-apart',
    from: { path: '^apps/([^/]+)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  { name: 'core-runs-anywhere', from: { path: CORE }, to: { path: '^apps/|node_modules/(react|expo)' } },
  { name: 'core-runs-anywhere', from: { path: CORE }, to: { dependencyTypes: ['core'] } },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/testing/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/import-alias.cjs' },
    skipAnalysisNotInRules: true,
  },
};
