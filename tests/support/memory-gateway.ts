import { FakePaymentGateway } from '@gadeuk/dev-server/fakes/fake-payment-gateway';
import { MemoryGatewayStore } from '@gadeuk/dev-server/fakes/fake-payment-gateway-store';

/** A fake gateway whose ledger no database fault can affect. */
export function createMemoryGateway() {
  return new FakePaymentGateway({
    store: new MemoryGatewayStore(),
    config: { publicUrl: 'https://gateway.example', gatewayTimeoutMs: 1 },
  });
}
