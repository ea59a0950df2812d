import { Option, program } from 'commander';

import { Refusal } from '@/core/refusal';
import { description, name, version } from '@/package.json';
import { DEFAULT_DATA_DIR, parsePort } from '@/server/cli/options';

const DATA_HELP = `a demo's data folder (default: production if DATABASE_URL is set, else ${DEFAULT_DATA_DIR})`;

// Each command is loaded only when it runs, so that `replay` does not wait for a database.
program.name(name).description(description).version(version);

program
  .command('demo')
  .description('run everything in one process, with starter content and sample accounts')
  .option('--port <number>', 'port to listen on', parsePort, 4180)
  .option('--host <host>', 'address to listen on', '127.0.0.1')
  .option('--data <dir>', 'where to keep the data', DEFAULT_DATA_DIR)
  .option('--content <dir>', 'a content folder to load on top of the starter content')
  .action(async (options) => (await import('@/server/cli/demo')).runDemo(options));

program
  .command('serve')
  .description('run in production, configured by the environment')
  .action(async () => (await import('@/server/cli/serve')).runServe());

program
  .command('load-starter')
  .description('load the starter regions, wineries, narration and roads')
  .option('--data <dir>', DATA_HELP)
  .action(async (options) => (await import('@/server/cli/loadStarter')).runLoadStarter(options));

program
  .command('import <path>')
  .description('load a content folder or one file')
  .option('--data <dir>', DATA_HELP)
  .option('--columns <fields>', 'the field of each column in order, such as name,,lng,lat')
  .option('--dry-run', 'show what would change, and change nothing')
  .option('--json', 'print the result as JSON')
  .action(async (path, options) => (await import('@/server/cli/import')).runImport(path, options));

program
  .command('replay <trace.gpx>')
  .description('feed a GPS recording to the tour engine')
  .requiredOption('--clips <file>', 'a JSON list of narration clips')
  .addOption(
    new Option('--mode <mode>', 'how it was travelled')
      .choices(['drive', 'bike'])
      .makeOptionMandatory(),
  )
  .option('--json', 'print the result as JSON')
  .action(async (trace, options) =>
    (await import('@/server/cli/replay')).runReplay(trace, options),
  );

program
  .command('admin <contact>')
  .description('make an email address or phone number an administrator')
  .option('--data <dir>', DATA_HELP)
  .action(async (contact, options) =>
    (await import('@/server/cli/admin')).runAdmin(contact, options),
  );

program
  .command('check-processor <country>')
  .description("check that a country's card processor follows the payments protocol")
  .action(async (country) =>
    (await import('@/server/cli/checkProcessor')).runCheckProcessor(country),
  );

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof Refusal)) throw error;
  program.error(error.message);
});
