#!/usr/bin/env node
import { Command } from 'commander';
import addAccountCommands from './accounts/cli.js';
import addBackupCommands from './backup/cli.js';
import { loadConfig } from './config.js';
import addDemoCommand from './demo/cli.js';
import addGeocodeCommand from './places/addresses/cli.js';
import addMapCommand from './places/map/cli.js';
import { describeFailure } from './operatorError.js';
import { version } from './version.js';

const SETTINGS = `
Settings are environment variables:
  PORT (3000), HOST (127.0.0.1)  where to listen
  DATA_DIR (./data)              media, and the SQLite database
  DATABASE_URL                   use PostgreSQL instead of SQLite
  PUBLIC_URL                     the address that links carry
  TLS_CERT, TLS_KEY              PEM files, to serve HTTPS
  TRUST_PROXY                    true, a number of hops, or the proxies' addresses
  BASEMAP                        a PMTiles file or a tile URL for the browser's map
  BASEMAP_ATTRIBUTION            the credit shown on that map
  LOG_LEVEL (warn)               info logs every request
  RATE_LIMITS (on)               off for load tests`;

const program = new Command('driver-dispatch')
  .description('Self-hosted dispatch, live tracking and proof of delivery')
  .version(version)
  .addHelpText('after', SETTINGS)
  .showHelpAfterError('Add --help to see how it is used.');

program
  .command('serve')
  .description('run the API, the socket and the browser app')
  .addHelpText('after', SETTINGS)
  .action(async () => {
    const config = loadConfig();
    const { closeOnSignals, startServer } = await import('./serve.js');
    const { url, setupUrl, close } = await startServer(config);
    closeOnSignals(close);
    const setup = setupUrl ? `\nCreate your organisation with this one-time link:\n${setupUrl}` : '';
    console.log(`Driver Dispatch is running at ${url}${setup}`);
  });

program
  .command('stand-in')
  .description('run a throwaway server for tests, on loopback (port 3001 unless PORT is set)')
  .action(async () => {
    const { closeOnSignals } = await import('./serve.js');
    const { startStandIn } = await import('./stand-in/standIn.js');
    const { url, close } = await startStandIn();
    closeOnSignals(close);
    console.log(`The stand-in is running at ${url}`);
  });

addDemoCommand(program);
addAccountCommands(program);
addGeocodeCommand(program);
addMapCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : describeFailure(error));
  process.exit(1);
}
