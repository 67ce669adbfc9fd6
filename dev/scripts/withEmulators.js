// Runs a shell command, with any further arguments, while the emulators are up.
const { runWithEmulators } = require('./commands');

const [command, ...args] = process.argv.slice(2);
const quotedArgs = args.map(arg => JSON.stringify(arg));

runWithEmulators([command, ...quotedArgs].join(' '));
