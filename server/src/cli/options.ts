import { InvalidArgumentError, Option } from 'commander';

/** Accepts thousands separators, as in `1,650`. The server checks the range. */
function parseNumber(text: string): number {
  if (!/^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(text.trim())) {
    throw new InvalidArgumentError('Expected a number, such as 1650.');
  }
  return Number(text.replaceAll(',', ''));
}

function parseBoolean(text: string): boolean {
  if (/^(yes|y|true)$/i.test(text)) return true;
  if (/^(no|n|false)$/i.test(text)) return false;
  throw new InvalidArgumentError('Expected yes or no.');
}

export function createTextOption(flags: string, description: string): Option {
  return new Option(flags, description);
}

export function createNumberOption(flags: string, description: string): Option {
  return new Option(flags, description).argParser(parseNumber);
}

export function createBooleanOption(flag: string, description: string): Option {
  return new Option(`${flag} <yes|no>`, description).argParser(parseBoolean);
}

/** Commander's help does not mark a mandatory option by itself. */
export function requireOption(option: Option): Option {
  option.description += ' (required)';
  return option.makeOptionMandatory();
}
