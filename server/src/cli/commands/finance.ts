import { settlementSchema } from '@gadeuk/contracts/finance';
import type { CommandGroup } from '../api-command';
import { createNumberOption, createTextOption, requireOption } from '../options';

const REASON_OPTION = requireOption(createTextOption('--reason <text>', 'stored with the payment'));

export const paymentsGroup: CommandGroup = {
  name: 'payments',
  description: 'Look up payments for support calls',
  commands: [
    {
      usage: 'list',
      description: 'List payments, newest first, with declined and timed-out attempts',
      examples: ['--phone 010-1234-5678', '--last4 4821 --date 2027-01-08'],
      route: 'GET /operator/payments',
      options: [
        createTextOption('--phone <number>', "the user's verified phone"),
        createTextOption('--last4 <digits>', "the end of the card's number"),
        createTextOption('--date <date>', 'YYYY-MM-DD in Seoul'),
      ],
      columns: [
        'id',
        'createdAt',
        'status',
        'authorizedAmount',
        'capturedAmount',
        'last4',
        'stationName',
        'failureReason',
      ],
      isPaginated: true,
    },
    {
      usage: 'show <payment-id>',
      description: "Show a payment beside the gateway's own record of it",
      examples: ['PAYMENT_ID'],
      route: 'GET /operator/payments/:id',
    },
  ],
};

export const ordersGroup: CommandGroup = {
  name: 'orders',
  description: 'Refund and repair orders, by ID or by the number on the receipt',
  commands: [
    {
      usage: 'show <order>',
      description: 'Show an order',
      examples: ['ORDER_ID'],
      route: 'GET /operator/orders/:id',
    },
    {
      usage: 'complete <order>',
      description: 'Complete an order that is stuck in fueling; 0 litres charges nothing',
      examples: ['ORDER_ID --litres 30.12 --unit-price 1650'],
      route: 'POST /operator/orders/:id/complete',
      options: [
        requireOption(createNumberOption('--litres <litres>', 'the dispensed volume')),
        requireOption(createNumberOption('--unit-price <won>', 'the pump price per litre')),
      ],
    },
    {
      usage: 'refund <order>',
      description: 'Refund a captured order in full, and restore its discounts',
      examples: ['ORDER_ID --reason "Also paid at the counter"'],
      route: 'POST /operator/orders/:id/refund',
      options: [REASON_OPTION],
    },
    {
      usage: 'retry-capture <order>',
      description: 'Send a failed capture to the gateway again',
      examples: ['ORDER_ID'],
      route: 'POST /operator/orders/:id/retry-capture',
    },
    {
      usage: 'write-off <order>',
      description: 'Write off a failed capture, so that the user can order again',
      examples: ['ORDER_ID --reason "Card closed"'],
      route: 'POST /operator/orders/:id/write-off',
      options: [REASON_OPTION],
    },
  ],
};

export const reportsGroup: CommandGroup = {
  name: 'reports',
  description: 'Reconciliation and settlements',
  commands: [
    {
      usage: 'reconciliation',
      description: 'List the orders and payments that need action',
      examples: ['--from 2027-01-01'],
      route: 'GET /operator/reconciliation',
      options: [
        createTextOption('--from <date>', 'the first date of shortfalls and price deviations'),
      ],
    },
    {
      usage: 'settlements',
      description: 'List the amount owed to each station',
      examples: ['--from 2027-01-01 --to 2027-01-31 --output january.csv'],
      route: 'GET /operator/settlements',
      options: [
        requireOption(createTextOption('--from <date>', 'the first date, YYYY-MM-DD in Seoul')),
        requireOption(createTextOption('--to <date>', 'the last date')),
        createTextOption('--station-id <id>', 'only this station'),
      ],
      csvExport: { field: 'items', columns: settlementSchema.keyof().options },
    },
  ],
};
