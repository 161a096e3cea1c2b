import type { MapService } from '@/services/map';

export class FakeMap implements MapService {
  isAvailable = true;
}
