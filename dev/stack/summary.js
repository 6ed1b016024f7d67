const accounts = require('../demo/accounts.json');
const cards = require('../demo/cards.json');

const formatRows = rows =>
  rows.map(([label, value]) => `  ${label.padEnd(16)}${value}`).join('\n');

const formatSummary = ({ ports, urls }, { hasMetro, hasDemo }) => {
  const addressRows = [
    ['App preview', urls.preview],
    ['Mail inbox', urls.mailInbox],
    ['API', urls.api],
    ['Card processor', urls.sandbox],
    ...(hasMetro ? [['Metro', `port ${ports.METRO_PORT}`]] : []),
  ];
  const loginRows = [
    ...Object.entries(accounts.logins).map(([role, { email }]) => [
      `Demo ${role}`,
      email,
    ]),
    ['Password', accounts.password],
  ];
  return [
    '\nLastloaf is running. Press Ctrl-C to stop it.',
    formatRows(addressRows),
    formatRows([...(hasDemo ? loginRows : []), ['Test card', cards.success]]),
    '',
  ].join('\n\n');
};

module.exports = { formatSummary };
