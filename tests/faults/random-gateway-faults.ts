import { setTimeout } from 'node:timers/promises';
import {
  type GatewayFault,
  type GatewayOperation,
  loseRequest,
  loseResponse,
  refuseRequest,
} from '@gadeuk/dev-server/fakes/fake-payment-gateway-faults';
import {
  type OperationResult,
  UNKNOWN_REFERENCE,
} from '@gadeuk/server/modules/payments/payment-gateway';
import type { SimulationClient } from './simulation-client';

const FAULT_PROBABILITY = 0.2;

/** Returns a function for `GatewayFaults.selectFault`. */
export function createFaultSelector({ random, violations }: SimulationClient) {
  const applyNormally: GatewayFault = (applyCall) => applyCall();

  const delayCall: GatewayFault = async (applyCall) => {
    await setTimeout(random.generateInteger(1, 30));
    return applyCall();
  };

  const applyAfterTimeout: GatewayFault = (applyCall) => {
    void delayCall(applyCall);
    return loseRequest(applyCall);
  };

  return function selectFault(operation: GatewayOperation): GatewayFault {
    const faults = [loseRequest, loseResponse, delayCall, delayCall];
    if (operation === 'authorizePayment') faults.push(applyAfterTimeout);
    if (operation === 'capturePayment' && random.generateBoolean(0.3)) faults.push(refuseRequest);
    const fault = random.generateBoolean(FAULT_PROBABILITY)
      ? random.pickItem(faults)
      : applyNormally;

    return (applyCall) =>
      fault(async () => {
        const result = (await applyCall()) as OperationResult | null;
        // The ledger itself refuses only a second, conflicting resolution of an authorization.
        if (result?.status === 'refused' && result.reason !== UNKNOWN_REFERENCE) {
          violations.push(`The gateway refused ${operation}: ${result.reason}`);
        }
        return result;
      });
  };
}
