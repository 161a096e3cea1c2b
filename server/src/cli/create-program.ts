import { Command, Option } from 'commander';
import type { ApiCommand } from './api-command';
import { COMMAND_GROUPS } from './command-groups';
import { keysGroup } from './commands/administration';
import { resolveUserPath } from './files';
import { formatRecord } from './formatting';
import { runApiCommand } from './run-api-command';

const PROGRAM_NAME = 'npm run operator --';

const PROGRAM_HELP = `
Environment, also read from .env:
  API_URL        the server's address
  OPERATOR_KEY   your operator key

Exit codes:
  0  done
  1  the server refused the request, and nothing changed
  2  an argument, a variable or a file is invalid
  3  the server was unreachable or failed

Examples:
  ${PROGRAM_NAME} stations import stations.csv --dry-run
  ${PROGRAM_NAME} coupons grant --help
  npm run --silent operator -- stations list --all --json`;

function addControlOptions(
  command: Command,
  { route, isPaginated, isGrant, csvExport }: ApiCommand,
): void {
  if (!route.startsWith('GET')) command.option('--dry-run', 'show the result and change nothing');
  if (isGrant)
    command.option('--idempotency-key <key>', 'a repeat with the same key grants nothing more');
  if (isPaginated) command.option('--all', 'list every page, not only the first');
  if (csvExport) {
    const rowsName = csvExport.field === 'items' ? 'rows' : 'rejected rows';
    command.addOption(new Option('--csv', `print the ${rowsName} as CSV`).conflicts('json'));
    command.option('--output <file>', `write the ${rowsName} to a new CSV file`, resolveUserPath);
  }
  command.option('--json', 'print the response as JSON');
}

function addApiCommand(group: Command, apiCommand: ApiCommand): void {
  const command = group.command(apiCommand.usage).description(apiCommand.description);
  for (const option of apiCommand.options ?? []) command.addOption(option);
  addControlOptions(command, apiCommand);
  const examples = apiCommand.examples.map((example) =>
    `  ${PROGRAM_NAME} ${group.name()} ${command.name()} ${example}`.trimEnd(),
  );
  command.addHelpText('after', ['\nExamples:', ...examples].join('\n'));
  command.action(() => runApiCommand(apiCommand, command.args, command.opts()));
}

function addBootstrapCommand(group: Command): void {
  group
    .command('bootstrap')
    .description('Create the first operator key, through DATABASE_URL')
    .requiredOption('--name <name>', 'who or what uses the key (required)')
    .option('--json', 'print the key as JSON')
    .addHelpText('after', `\nExamples:\n  ${PROGRAM_NAME} keys bootstrap --name "Kim Minji"`)
    .action(async ({ name, json }: { name: string; json?: boolean }) => {
      // Imported here, so that the other commands start without the database libraries.
      const { bootstrapOperatorKey } = await import('./bootstrap-key');
      const operatorKey = await bootstrapOperatorKey(name);
      console.log(json ? JSON.stringify(operatorKey, null, 2) : formatRecord(operatorKey));
    });
}

export function createProgram(): Command {
  const program = new Command(PROGRAM_NAME)
    .description("Gadeuk's back office")
    .addHelpText('after', PROGRAM_HELP)
    .showHelpAfterError('Add --help for the options and examples.')
    .exitOverride();
  for (const commandGroup of COMMAND_GROUPS) {
    const group = program.command(commandGroup.name).description(commandGroup.description);
    if (commandGroup === keysGroup) addBootstrapCommand(group);
    for (const apiCommand of commandGroup.commands) addApiCommand(group, apiCommand);
  }
  return program;
}
