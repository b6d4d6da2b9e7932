const APP = '^apps/mobile/src'

/** Each layer may import only those after it. */
function oneWay(base, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `${layer}-imports-upward`,
    severity: 'error',
    from: { path: `${base}/${layer}/` },
    to: { path: `${base}/(${layers.slice(0, index + 1).join('|')})/` },
  }))
}

module.exports = {
  forbidden: [
    ...oneWay(APP, ['app', 'pages', 'widgets', 'features', 'entities', 'shared']),
    ...oneWay('^backend/src', [
      'standin',
      'features',
      'transport',
      'jobs',
      'service',
      'gateways',
      'repository',
    ]),
    ...oneWay('^packages', ['sync', 'api', 'i18n', 'domain', 'dates', 'money']),
    {
      name: 'slices-stay-apart',
      severity: 'error',
      from: { path: `${APP}/(pages|widgets|features|entities)/([^/]+)/` },
      to: { path: `${APP}/$1/`, pathNot: `${APP}/$1/$2/` },
    },
    {
      name: 'routes-go-through-services',
      severity: 'error',
      from: { path: '^backend/src/transport/' },
      to: { path: '^backend/src/repository/', pathNot: '/tables/' },
    },
    {
      name: 'packages-stand-alone',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^(apps|backend)/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/testing/|node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.layers.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
}
