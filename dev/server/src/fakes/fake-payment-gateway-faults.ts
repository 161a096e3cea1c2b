import type { PaymentGateway } from '@gadeuk/server/modules/payments/payment-gateway';

export type GatewayOperation = keyof PaymentGateway;

/** Intercepts a gateway call. `applyCall` applies the call to the ledger. */
export type GatewayFault = (applyCall: () => Promise<unknown>) => Promise<unknown>;

export const loseRequest: GatewayFault = async () => {
  throw new Error('The request did not reach the gateway');
};

export const loseResponse: GatewayFault = async (applyCall) => {
  await applyCall();
  throw new Error("The gateway's response was lost");
};

/** For a capture, a void or a refund. */
export const refuseRequest: GatewayFault = async () => ({
  status: 'refused',
  reason: 'issuer_refused',
});

export interface PausedCall {
  resumeCall(): void;
}

export class GatewayFaults {
  /** Called for each call that has no queued fault. */
  selectFault?: (operation: GatewayOperation) => GatewayFault | undefined;
  private readonly queuedFaults = new Map<GatewayOperation, GatewayFault>();

  failNextCall(operation: GatewayOperation, fault: GatewayFault): void {
    this.queuedFaults.set(operation, fault);
  }

  /** Resolves when the next call has paused, before or after the gateway applies it. */
  pauseNextCall(operation: GatewayOperation, point: 'before' | 'after'): Promise<PausedCall> {
    return new Promise((reportPause) => {
      const waitForResume = (): Promise<void> =>
        new Promise((resumeCall) => reportPause({ resumeCall }));

      this.failNextCall(operation, async (applyCall) => {
        if (point === 'before') await waitForResume();
        const result = await applyCall();
        if (point === 'after') await waitForResume();
        return result;
      });
    });
  }

  runCall<Result>(operation: GatewayOperation, applyCall: () => Promise<Result>): Promise<Result> {
    const fault = this.queuedFaults.get(operation) ?? this.selectFault?.(operation);
    this.queuedFaults.delete(operation);
    return fault ? (fault(applyCall) as Promise<Result>) : applyCall();
  }
}
