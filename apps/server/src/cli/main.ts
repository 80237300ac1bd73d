import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { OperatorError } from '../operator-error.ts';
import { DATA_OPTION } from './data-option.ts';

// Each command loads its own code, so that `analyze` does not wait for the server's.
const program = new Command('pumpfoil').description(manifest.description).version(manifest.version);

program
  .command('serve')
  .description('run the server and the web app')
  .option('--port <n>', 'port to listen on; 0 picks a free one (default: 8470)')
  .option('--host <h>', 'address to listen on (default: 127.0.0.1)')
  .option(...DATA_OPTION)
  .option('--role <role>', 'all, api or worker (default: all)')
  .action(async (flags) => (await import('./serve.ts')).serve(flags));

program
  .command('link')
  .description('print a sign-in link from the running server')
  .argument('<name>', "the rider's fixed handle; a new one creates an account")
  .option(...DATA_OPTION)
  .action(async (handle, flags) => (await import('./link.ts')).printLink(handle, flags));

program
  .command('analyze')
  .description('analyse recordings without a server')
  .argument('<file...>', 'session files, FIT, GPX, TCX, or archives of them')
  .option('--json', 'print one JSON line per activity', false)
  .action(async (files, { json }) => {
    process.exitCode = await (await import('./analyze.ts')).analyzeFiles(files, { json });
  });

program
  .command('backup')
  .description('write the embedded database to a file, also while the server runs')
  .argument('<file>', 'a new file, such as backup.tar.gz')
  .option(...DATA_OPTION)
  .action(async (file, flags) => (await import('../backup/commands.ts')).backup(file, flags));

program
  .command('restore')
  .description('put a backup into a data folder whose server is stopped')
  .argument('<file>', 'a file written by backup')
  .option(...DATA_OPTION)
  .option('--replace', "set aside the folder's present database", false)
  .action(async (file, flags) => (await import('../backup/commands.ts')).restore(file, flags));

program
  .command('move-to-postgres')
  .description('copy the embedded database, with its server stopped, to the empty database at DATABASE_URL')
  .option(...DATA_OPTION)
  .action(async (flags) => (await import('../backup/commands.ts')).move(flags));

const staff = program.command('staff').description('read feedback, award badges and moderate, on the running server');
if (process.argv.includes(staff.name())) (await import('../staff/commands.ts')).addStaffCommands(staff);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(`pumpfoil: ${error.message}`);
}
