import { InvalidArgumentError } from 'commander';
import type { CommandGroup } from '../api-command';
import { createBooleanOption, createTextOption, requireOption } from '../options';

function parseReward(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidArgumentError('Expected JSON, such as {"type":"points","amount":1000}.');
  }
}

export const eventsGroup: CommandGroup = {
  name: 'events',
  description: 'Publish events',
  commands: [
    {
      usage: 'list',
      description: 'List the events, with their join counts',
      examples: ['--json'],
      route: 'GET /operator/events',
      columns: ['id', 'title', 'status', 'startAt', 'endAt', 'joinable', 'joinCount'],
    },
    {
      usage: 'put <event-id>',
      description: 'Create or replace an event; its joins are kept',
      examples: [
        `new-year --title "새해 이벤트" --body "참여하면 1,000포인트를 드려요." --image-url https://cdn.example.com/new-year.png --start-at 2027-01-01T00:00:00+09:00 --end-at 2028-01-01T00:00:00+09:00 --joinable yes --reward '{"type":"points","amount":1000}'`,
      ],
      route: 'PUT /operator/events/:id',
      options: [
        requireOption(createTextOption('--title <text>', "the event's title")),
        requireOption(createTextOption('--body <text>', "the event's description")),
        requireOption(createTextOption('--image-url <url>', 'the banner image')),
        requireOption(createTextOption('--start-at <time>', 'ISO 8601, with an offset')),
        requireOption(createTextOption('--end-at <time>', 'ISO 8601, with an offset')),
        requireOption(createBooleanOption('--joinable', 'has a join button')),
        createTextOption(
          '--reward <json>',
          'what joining grants: points, coupon or washCoupon',
        ).argParser(parseReward),
      ],
    },
  ],
};
