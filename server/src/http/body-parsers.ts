import { errorCodes } from 'fastify';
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
  // Others declare one of these types on a POST without a body.
  api.addContentTypeParser<string>(
    ['application/x-www-form-urlencoded', 'text/plain'],
    { parseAs: 'string' },
    (_request, body, done) => {
      if (body === '') done(null, undefined);
      else done(new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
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
