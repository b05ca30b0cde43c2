import { parseArgs } from 'node:util';
import { addMonths } from '../contract/days';
import { PLAN_MONTHS } from '../contract/plans';
import { accountsWithVerifiedEmail } from './accounts';
import { readConfig } from './config';
import { openDatabase } from './database/open';
import { extendPro } from './entitlements';
import { runCommand } from './errors';

const USAGE = 'Usage: npm run grant-pro -- EMAIL [--months 1..1200]';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { months: { type: 'string', default: String(PLAN_MONTHS.yearly) } },
  });
  const [email] = positionals;
  const months = Number(values.months);
  if (!email || positionals.length > 1 || !Number.isInteger(months) || months < 1 || months > 1200) {
    throw new Error(USAGE);
  }

  const database = await openDatabase(readConfig(process.env));
  try {
    const [account, ...others] = await accountsWithVerifiedEmail(database.db, email);
    if (!account) throw new Error(`Nobody has signed in with ${email} as a verified address.`);
    if (others.length) throw new Error(`Several accounts have the address ${email}, so none was changed.`);
    const { expiresAt } = await extendPro(database.db, account.id, {
      plan: months < PLAN_MONTHS.yearly ? 'monthly' : 'yearly',
      expiresAt: addMonths(new Date(), months),
    });
    console.log(`${account.email} has Pro until ${expiresAt.toISOString()}.`);
  } finally {
    await database.close();
  }
});
