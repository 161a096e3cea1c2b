import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies';
import { finishAuditEntry, startAuditEntry } from '../modules/operators/audit-log';
import type { Api } from './api';
import { getMethodAndPath } from './method-and-path';

declare module 'fastify' {
  interface FastifyRequest {
    auditEntryId: number | null;
  }
}

/** A body that no schema validated can contain anything, and the handler does not read it. */
function getAcceptedBody({ routeOptions, body }: FastifyRequest): unknown {
  return routeOptions.schema?.body ? body : undefined;
}

/** A grant also takes `dryRun` in its body. */
function isDryRun(request: FastifyRequest): boolean {
  const inputs = [request.query, getAcceptedBody(request)] as ({ dryRun?: unknown } | undefined)[];
  return inputs.some((input) => input?.dryRun === true);
}

/**
 * Logs every operator mutation of `api`. The entry is committed before the handler runs and gets
 * its outcome afterwards, so that not even a crash leaves a change without an entry.
 */
export function registerAuditHooks(api: Api, { database, clock }: Dependencies): void {
  async function recordRequest(request: FastifyRequest): Promise<void> {
    if (isDryRun(request)) return;
    request.auditEntryId = await startAuditEntry(database, {
      operatorKeyId: request.operatorKeyId,
      action: getMethodAndPath(request),
      body: getAcceptedBody(request),
      createdAt: clock.getTime(),
    });
  }

  async function recordResponse(
    request: FastifyRequest,
    reply: FastifyReply,
    payload: unknown,
  ): Promise<void> {
    if (request.auditEntryId === null) return;
    const isJson = String(reply.getHeader('content-type')).includes('json');
    try {
      await finishAuditEntry(database, request.auditEntryId, {
        statusCode: reply.statusCode,
        body: isJson ? { ...JSON.parse(String(payload)) } : {},
      });
    } catch (error) {
      // The change is committed, and its response can contain a key that is shown only once.
      request.log.error({ err: error }, 'Could not store the outcome of an audit entry');
    }
  }

  api.decorateRequest('auditEntryId', null);
  api.addHook('onRoute', (route) => {
    const isRead = route.method === 'GET' || route.method === 'HEAD';
    if (isRead || route.config?.audience !== 'operator') return;
    route.preHandler = [route.preHandler ?? [], recordRequest].flat();
    route.onSend = [route.onSend ?? [], recordResponse].flat();
  });
}
