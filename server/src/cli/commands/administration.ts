import type { CommandGroup } from '../api-command';
import { createTextOption, requireOption } from '../options';

const PHONE_OPTION = requireOption(createTextOption('--phone <number>', 'a Korean mobile number'));

export const usersGroup: CommandGroup = {
  name: 'users',
  description: 'Find accounts and release recycled phone numbers',
  commands: [
    {
      usage: 'find',
      description: 'Find the account that has verified a phone number',
      examples: ['--phone 010-1234-5678'],
      route: 'GET /operator/users',
      options: [PHONE_OPTION],
    },
    {
      usage: 'release-phone',
      description: 'Remove a recycled number from its old account, which becomes a basic member',
      examples: ['--phone 010-1234-5678 --dry-run'],
      route: 'POST /operator/phones/release',
      options: [PHONE_OPTION],
    },
  ],
};

export const keysGroup: CommandGroup = {
  name: 'keys',
  description: 'Create and revoke operator keys',
  commands: [
    {
      usage: 'create',
      description: 'Create an operator key, which is shown once',
      examples: ['--name prometheus'],
      route: 'POST /operator/keys',
      options: [requireOption(createTextOption('--name <name>', 'who or what uses the key'))],
    },
    {
      usage: 'list',
      description: 'List the operator keys',
      examples: ['--json'],
      route: 'GET /operator/keys',
    },
    {
      usage: 'revoke <key-id>',
      description: 'Revoke an operator key',
      examples: ['KEY_ID'],
      route: 'DELETE /operator/keys/:id',
    },
  ],
};

export const auditLogGroup: CommandGroup = {
  name: 'audit-log',
  description: 'Read the log of operator changes',
  commands: [
    {
      usage: 'list',
      description: 'List operator changes, newest first',
      examples: ['--date 2027-01-08', '--all --json'],
      route: 'GET /operator/audit-log',
      options: [
        createTextOption('--date <date>', 'YYYY-MM-DD in Seoul'),
        createTextOption('--operator-key-id <id>', 'only the changes of this key'),
      ],
      columns: ['createdAt', 'operatorKeyName', 'action', 'statusCode', 'result'],
      isPaginated: true,
    },
  ],
};
