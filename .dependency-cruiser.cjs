const PHONE_LAYERS = ['app', 'components', 'hooks', 'stores', 'services'];
const PHONE = [...PHONE_LAYERS, 'i18n', 'constants'];

const folders = (names) => `^(${names.join('|')})/`;
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: to },
});

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...PHONE_LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer}-imports-downwards`,
        folders([layer]),
        folders(PHONE_LAYERS.slice(0, index + 1)),
      ),
    ),
    forbid('core-stands-alone', '^core/', folders([...PHONE, 'server', 'console'])),
    forbid('core-has-no-platform', '^core/', 'node_modules/(react|expo|fastify|drizzle)'),
    {
      name: 'core-has-no-node',
      severity: 'error',
      from: { path: '^core/' },
      to: { dependencyTypes: ['core'] },
    },
    forbid('phone-stands-alone', folders(PHONE), folders(['server', 'console'])),
    forbid('server-stands-alone', '^server/', folders([...PHONE, 'console'])),
    forbid('console-stands-alone', '^console/', folders([...PHONE, 'server'])),
    forbid(
      'server-base-knows-no-feature',
      '^server/(db|adapters|routing)/',
      '^server/(features|http|cli)/',
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
