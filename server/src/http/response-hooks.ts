import type { Dependencies } from '../dependencies';
import type { Api } from './api';

/** Adds the headers and the log line that every response has. */
export function registerResponseHooks(api: Api, { clock }: Dependencies): void {
  api.addHook('onSend', (request, reply, _payload, done) => {
    reply.header('x-request-id', request.id);
    // The app corrects its countdowns by this header, whatever the phone's clock says.
    reply.header('x-server-time', clock.getTime().toISOString());
    // During shutdown, a connection that stayed open would delay the exit by its idle timeout.
    if (!api.server.listening) reply.header('connection', 'close');
    done();
  });

  api.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const durationMs = Math.round(elapsedTime);
    request.log.info({ req: request, statusCode, durationMs }, 'Request completed');
    done();
  });
}
