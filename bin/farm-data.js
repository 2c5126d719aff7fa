#!/usr/bin/env node
// Each command is a module in commands/ whose default export takes the remaining arguments.
const COMMANDS = {
  serve: 'serve                     Run the server and the web app',
  demo: 'demo [FOLDER]             Serve a made-up farm from its own folder (--records N, --fields N)',
  inspect:
    'inspect FILE [--json]     Show what importing a shape, weather or sensor file would give',
  backup: 'backup FOLDER             Copy the database, photos and imagery, even while serving',
  restore: 'restore FOLDER            Replace the data with a backup',
  'reset-password': 'reset-password EMAIL      Give an account a new, random password',
};

const USAGE = `Usage: farm-data COMMAND\n\n  ${Object.values(COMMANDS).join('\n  ')}`;

const [name, ...args] = process.argv.slice(2);

if (Object.hasOwn(COMMANDS, name)) {
  try {
    const { default: run } = await import(`./commands/${name}.js`);
    await run(args);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
} else if (['help', '--help', '-h'].includes(name)) {
  console.log(USAGE);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
