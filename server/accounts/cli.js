import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { email, timeZone } from '../../domain/fields.js';
import { orgSchema } from '../../domain/accounts/schemas.js';
import { toIso } from '../clock.js';
import { loadConfig, localUrl } from '../config.js';
import { sqliteFile } from '../db/sqlite.js';
import { withStore } from '../db/store.js';
import { OperatorError } from '../operatorError.js';
import { invite } from './invitations.js';
import { createOrg } from './orgs.js';

const checked = (flags, description, schema) =>
  new Option(flags, description).argParser((value) => {
    const { data, error } = schema.safeParse(value);
    if (error) throw new OperatorError(`${flags.split(' ')[0]}: ${error.issues[0].message}`);
    return data;
  });

// A shell seldom has the service's DATA_DIR. So each answer says where it looked, and a mere look leaves no
// empty database behind, which `backup` would then copy without complaint.
const placeOf = ({ databaseUrl, dataDir }) => (databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`);
const hasDatabase = ({ databaseUrl, dataDir }) => Boolean(databaseUrl) || existsSync(sqliteFile(dataDir));

/** Runs `job(trx, publicUrl)` as one write. */
function writeInvitation(config, job) {
  const publicUrl = config.publicUrl ?? localUrl(config);
  return withStore(config, (store) => store.write((trx) => job(trx, publicUrl)));
}

const printLink = (address, { inviteUrl }) =>
  console.log(`Give ${address} this link. It works once, within 7 days:\n${inviteUrl}`);

async function createOrgCommand({ name, adminEmail, timeZone: zone, json }) {
  const config = loadConfig();
  const created = await writeInvitation(config, async (trx, publicUrl) => {
    const admin = { email: adminEmail, displayName: adminEmail.split('@')[0].slice(0, 80) };
    const { id, orgId } = await createOrg(trx, { name, timeZone: zone, admin }, trx.now());
    return { orgId, ...(await invite(trx, id, publicUrl)) };
  });
  if (json) return console.log(JSON.stringify(created));
  console.log(`Created ${name} (${created.orgId}) ${placeOf(config)}.`);
  printLink(adminEmail, created);
}

async function inviteCommand({ email: address }) {
  const config = loadConfig();
  const unknown = new OperatorError(`No user has the e-mail address ${address} ${placeOf(config)}.`);
  if (!hasDatabase(config)) throw unknown;
  const invitation = await writeInvitation(config, async (trx, publicUrl) => {
    const user = await trx.selectFrom('users').selectAll().where('email', '=', address).executeTakeFirst();
    if (!user) throw unknown;
    if (!user.active)
      throw new OperatorError(`${address} is deactivated. An admin must reactivate them first.`);
    return invite(trx, user.id, publicUrl);
  });
  printLink(address, invitation);
}

// Strangers write these fields, and a terminal would obey their control characters.
const printable = (value) => String(value).replace(/\p{Cc}/gu, ' ');

async function demoRequestsCommand({ json }) {
  const config = loadConfig();
  const read = ({ db }) => db.selectFrom('demo_requests').selectAll().orderBy('id').execute();
  const rows = hasDatabase(config) ? await withStore(config, read) : [];
  const requests = rows.map((row) => ({ ...row, createdAt: toIso(row.createdAt) }));
  if (json) return console.log(JSON.stringify(requests));
  if (requests.length === 0) return console.log(`No demo requests yet ${placeOf(config)}.`);
  const columns = ['createdAt', 'name', 'company', 'fleetSize', 'email', 'country'];
  console.log(columns.join('\t'));
  for (const request of requests) console.log(columns.map((column) => printable(request[column])).join('\t'));
}

export default function addCommands(program) {
  program
    .command('create-org')
    .description('create an organisation and print its admin’s invitation')
    .addOption(
      checked('--name <name>', 'the organisation’s name', orgSchema.shape.name).makeOptionMandatory(),
    )
    .addOption(checked('--admin-email <email>', 'its first admin', email).makeOptionMandatory())
    .addOption(checked('--time-zone <zone>', 'such as Europe/Dublin', timeZone).default('UTC'))
    .option('--json', 'print only {orgId, inviteToken, inviteUrl}')
    .action(createOrgCommand);

  program
    .command('invite')
    .description('print a fresh link for a locked-out user')
    .addOption(checked('--email <email>', 'the user’s e-mail address', email).makeOptionMandatory())
    .action(inviteCommand);

  program
    .command('demo-requests')
    .description('list the requests for a demo, oldest first')
    .option('--json', 'print them as JSON')
    .action(demoRequestsCommand);
}
