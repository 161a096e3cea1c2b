import { expect, it } from 'vitest';
import { z } from 'zod';
import { compileResponseSerializer } from '../response-serializer';

const serializeResponse = compileResponseSerializer({
  schema: z.object({ items: z.array(z.object({ last4: z.string() })) }),
  method: 'GET',
  url: '/payment-methods',
});

it('drops a field that the schema omits', () => {
  const json = serializeResponse({ items: [{ last4: '4242', token: 'secret' }] });

  expect(json).toBe('{"items":[{"last4":"4242"}]}');
});

it('throws for a response that does not match the schema', () => {
  expect(() => serializeResponse({ items: [{ last4: 4242 }] })).toThrow(z.ZodError);
});
