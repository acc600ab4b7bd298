const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('components-know-no-screens', { path: '^components/' }, { path: '^app/' }),
    forbid('kit-knows-no-feature', { path: '^components/ui/' }, { path: '^components/(?!ui/)' }),
    forbid('hooks-know-no-components', { path: '^hooks/' }, { path: '^(app|components)/' }),
    forbid('src-knows-no-react-tree', { path: '^src/' }, { path: '^(app|components|hooks)/' }),
    forbid('contract-stands-alone', { path: '^contract/' }, { path: '^(app|components|hooks|src|server)/' }),
    forbid('app-knows-no-server', { path: '^(index|app/|components/|hooks/|src/)' }, { path: '^server/' }),
    forbid('server-knows-no-app', { path: '^server/' }, { path: '^(app|components|hooks|src)/' }),
    forbid('core-knows-no-feature', { path: '^server/src/core/' }, { path: '^server/src/features/' }),
    forbid('ports-stand-alone', { path: '^server/src/ports/' }, { path: '^server/src/(?!ports/)' }),
    forbid(
      'only-entry-points-take-adapters',
      { path: '^server/src/(core/|features/|build-server)' },
      { path: '^server/src/adapters/' },
    ),
    forbid(
      'features-meet-at-their-index',
      { path: '^server/src/features/([^/]+)/' },
      {
        path: '^server/src/features/',
        pathNot: ['^server/src/features/$1/', '^server/src/features/[^/]+/index\\.ts$'],
      },
    ),
    forbid('nothing-ships-from-dev', { pathNot: '^dev/' }, { path: '^dev/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
