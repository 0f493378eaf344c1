// A layer may import the layers after it, never those before it.
const SERVER_LAYERS = [
  'routes|admin',
  'http|realtime|jobs|monitoring',
  'actions',
  'queries',
  'access|limits',
  'presenters',
  'db',
  'services|sheets|localization',
];
const APP_LAYERS = ['screens', 'components|hooks', 'store', 'services'];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

function buildLayerRules(rootDirectory, layers) {
  return layers
    .slice(1)
    .map((layer, index) =>
      forbidImports(
        'layer-order',
        { path: `^${rootDirectory}/(${layer})/` },
        { path: `^${rootDirectory}/(${layers.slice(0, index + 1).join('|')})/` },
      ),
    );
}

const PHONE_ONLY_PACKAGES = [
  'expo',
  'expo-[^/]+',
  'react-native-(keychain|image-picker|notify-kit)',
  '@dr\\.pogodin',
  '@react-native-(async-storage|community|documents)',
];

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports('no-dev-code-in-release', {}, { path: '^(dev|test|bench)/' }),
    forbidImports('app-is-independent-of-server', { path: '^(src|web)/' }, { path: '^server/' }),
    forbidImports('server-is-independent-of-app', { path: '^server/' }, { path: '^(src|web)/' }),
    forbidImports('app-is-independent-of-browser', { path: '^src/' }, { path: '^web/' }),
    forbidImports(
      'rules-import-only-yup',
      { path: '^rules/' },
      { pathNot: '^(rules|node_modules/yup)/' },
    ),
    forbidImports(
      'primitives-know-no-store',
      { path: '^src/components/ui/' },
      { path: '^src/(store|navigation)/' },
    ),
    forbidImports(
      'phone-libraries-only-in-device-services',
      { path: '^(src|web)/', pathNot: '^src/services/device/' },
      { path: `^(src/services/device|node_modules/(${PHONE_ONLY_PACKAGES.join('|')}))/` },
    ),
    ...buildLayerRules('server/src', SERVER_LAYERS),
    ...buildLayerRules('src', APP_LAYERS),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
