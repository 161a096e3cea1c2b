import type { CommandGroup } from '../api-command';
import { createNumberOption, createTextOption, requireOption } from '../options';

export const cardProductsGroup: CommandGroup = {
  name: 'card-products',
  description: 'Define the membership cards on offer',
  commands: [
    {
      usage: 'list',
      description: 'List the card products',
      examples: ['--json'],
      route: 'GET /operator/card-products',
    },
    {
      usage: 'put <product-id>',
      description: 'Create or replace a card product; issued cards keep their terms',
      examples: [
        'gold --tier Gold --price 39000 --discount-per-litre 60 --total-benefit 100000 --validity-months 12',
      ],
      route: 'PUT /operator/card-products/:id',
      options: [
        requireOption(createTextOption('--tier <text>', 'the name on the card')),
        requireOption(createNumberOption('--price <won>', "the card's price")),
        requireOption(createNumberOption('--discount-per-litre <won>', 'the discount on fuel')),
        requireOption(createNumberOption('--total-benefit <won>', 'the most that one card saves')),
        requireOption(createNumberOption('--validity-months <count>', 'how long a card is valid')),
        createNumberOption('--wash-coupon-count <count>', 'wash coupons that come with a card'),
      ],
    },
  ],
};

export const cardsGroup: CommandGroup = {
  name: 'cards',
  description: 'Issue membership cards that users register',
  commands: [
    {
      usage: 'issue',
      description: 'Issue unlinked cards, whose numbers and PINs are shown once',
      examples: ['--product-id gold --card-count 500 --output cards.csv'],
      route: 'POST /operator/cards',
      options: [
        requireOption(createTextOption('--product-id <id>', 'the card product')),
        requireOption(createNumberOption('--card-count <count>', 'the number of cards')),
      ],
      csvExport: { field: 'items', columns: ['number', 'pin'] },
    },
  ],
};
