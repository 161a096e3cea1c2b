import { getSeoulDate } from '@gadeuk/contracts/seoul-time';
import { Option } from 'commander';
import type { CommandGroup } from '../api-command';
import { createNumberOption, createTextOption, requireOption } from '../options';

const RECIPIENT_OPTIONS = [
  createTextOption('--user-id <id>', 'one recipient; `users find` shows the ID'),
  createTextOption('--audience <audience>', 'every account, or every full member')
    .choices(['all', 'full'])
    .conflicts('userId'),
];
const TITLE_OPTION = requireOption(createTextOption('--title <text>', 'the name that users see'));
const VALID_TO_OPTION = requireOption(
  createTextOption('--valid-to <date>', 'the last valid date, YYYY-MM-DD'),
);

export const couponsGroup: CommandGroup = {
  name: 'coupons',
  description: 'Grant fuel coupons',
  commands: [
    {
      usage: 'grant',
      description: 'Grant a fuel coupon to a user or an audience',
      examples: [
        '--audience full --title "설날 쿠폰" --type perLitre --value 100 --valid-to 2027-12-31',
        '--user-id USER_ID --title "사과 쿠폰" --type fixed --value 3000 --min-spend 30000 --valid-to 2027-12-31',
      ],
      route: 'POST /operator/coupons',
      isGrant: true,
      options: [
        ...RECIPIENT_OPTIONS,
        TITLE_OPTION,
        requireOption(
          createTextOption('--type <type>', 'the unit of --value').choices([
            'perLitre',
            'percent',
            'fixed',
          ]),
        ),
        requireOption(createNumberOption('--value <number>', 'won per litre, percent or won')),
        createNumberOption('--min-spend <won>', 'the least gross amount that it applies to'),
        createTextOption('--valid-from <date>', 'the first valid date').default(
          getSeoulDate(new Date()),
          'today',
        ),
        VALID_TO_OPTION,
        createNumberOption('--remaining <count>', 'the number of uses (default: 1)'),
        new Option('--unlimited', 'any number of uses').conflicts('remaining'),
      ],
      buildBody: ({ unlimited, ...fields }) =>
        unlimited ? { ...fields, remaining: null } : fields,
    },
  ],
};

export const washCouponsGroup: CommandGroup = {
  name: 'wash-coupons',
  description: 'Grant car wash coupons',
  commands: [
    {
      usage: 'grant',
      description: 'Grant a car wash coupon to a user or an audience',
      examples: ['--audience all --title "기본 세차" --valid-to 2027-12-31'],
      route: 'POST /operator/wash-coupons',
      isGrant: true,
      options: [...RECIPIENT_OPTIONS, TITLE_OPTION, VALID_TO_OPTION],
    },
  ],
};

export const pointsGroup: CommandGroup = {
  name: 'points',
  description: 'Grant points',
  commands: [
    {
      usage: 'grant',
      description: 'Grant points to a user or an audience',
      examples: ['--user-id USER_ID --amount 1000 --reason "상담 보상"'],
      route: 'POST /operator/points',
      isGrant: true,
      options: [
        ...RECIPIENT_OPTIONS,
        requireOption(createNumberOption('--amount <points>', '1 point is 1 won')),
        requireOption(createTextOption('--reason <text>', "shown in the user's point history")),
      ],
    },
  ],
};
