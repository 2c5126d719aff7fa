import { parseArgs } from 'node:util';
import readSettings from '../../server/settings.js';
import { openStore } from '../../server/store/open.js';
import { newToken } from '../../server/store/secrets.js';
import { findUser, setPassword } from '../../server/store/users.js';

export default async (args) => {
  const [email] = parseArgs({ args, allowPositionals: true }).positionals;
  if (!email) throw new Error('Usage: farm-data reset-password EMAIL');
  const db = await openStore(readSettings(process.env));
  try {
    const user = await findUser(db, 'email', email.trim().toLowerCase());
    if (!user) throw new Error(`No account has the email ${email}.`);
    const password = newToken().slice(0, 14);
    await setPassword(db, user.id, password);
    console.log(`${user.email} is signed out everywhere. New password: ${password}`);
  } finally {
    await db.destroy();
  }
};
