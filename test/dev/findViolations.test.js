import { findViolations } from '../../dev/bundles/findViolations';
import accounts from '../../dev/demo/accounts.json';

const inspectBundle = ({ code = '', modulePath = 'index.js' }) =>
  findViolations({
    code,
    sourcePaths: [`/home/dev/lastloaf/${modulePath}`],
    projectDirectory: '/home/dev/lastloaf',
  });

test('accepts app modules under a parent directory named dev', () => {
  expect(inspectBundle({ modulePath: 'src/services/index.js' })).toEqual([]);
});

test.each(['dev/preview/index.js', 'node_modules/react-native-web/index.js'])(
  'reports the module %s',
  modulePath => {
    expect(inspectBundle({ modulePath })).toEqual([`module ${modulePath}`]);
  },
);

test.each([accounts.password, accounts.logins.buyer.email])(
  'reports the test login %s',
  text => {
    expect(inspectBundle({ code: `"${text}"` })).toEqual([
      `test login ${text}`,
    ]);
  },
);
