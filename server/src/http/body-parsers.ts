import type { Api } from './api';

export function registerBodyParsers(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  // Many HTTP clients declare JSON on every POST, also on one without a body.
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
  api.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => {
      done(null, body);
    },
  );
}
