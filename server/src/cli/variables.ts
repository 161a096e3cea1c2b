import { CliError } from './cli-error';

const VARIABLE_HINTS = {
  API_URL: "the server's address, such as https://api.example.com",
  OPERATOR_KEY: 'an operator key; `keys bootstrap` creates the first one',
  DATABASE_URL: "the postgres:// URL of the server's database",
};

/** Throws one error that names each of `names` that is not set. */
export function readVariables<Name extends keyof typeof VARIABLE_HINTS>(
  ...names: Name[]
): Record<Name, string> {
  const entries = names.map((name) => [name, process.env[name]?.trim()] as const);
  const problems = entries
    .filter(([, value]) => !value)
    .map(([name]) => `${name} is not set. Set it to ${VARIABLE_HINTS[name]}.`);
  if (problems.length > 0) throw new CliError('usage', problems.join('\n'));
  return Object.fromEntries(entries) as Record<Name, string>;
}
