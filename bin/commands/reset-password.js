import { withStore } from '../../server/store/open.js';
import { newToken } from '../../server/store/secrets.js';
import { findUser, setPassword } from '../../server/store/users.js';
import { existingSettings, onlyArgument } from '../operator.js';

export default (args) => {
  const email = onlyArgument(args, 'reset-password EMAIL').trim().toLowerCase();
  return withStore(existingSettings(), async (db) => {
    const user = await findUser(db, 'email', email);
    if (!user) throw new Error(`No account has the email ${email}.`);
    const password = newToken().slice(0, 14);
    await setPassword(db, user.id, password);
    console.log(`${email} is signed out everywhere. New password: ${password}`);
  });
};
