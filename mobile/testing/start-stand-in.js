const { fork } = require('node:child_process');

module.exports = async () => {
  const standIn = fork(require.resolve('./stand-in.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.standIn = standIn;
  process.env.STAND_IN_URL = await new Promise((resolve, reject) => {
    standIn.once('message', resolve).once('exit', () => reject(new Error('The server did not start.')));
  });
};
