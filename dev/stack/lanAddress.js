const os = require('node:os');
const { SetupError } = require('./SetupError');

const getLanAddress = environment => {
  const address =
    environment.LAN_ADDRESS ||
    Object.values(os.networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    throw new SetupError(
      'No network interface has an IPv4 address. Join a network, or set LAN_ADDRESS in server/.env.',
    );
  }
  return address;
};

module.exports = { getLanAddress };
