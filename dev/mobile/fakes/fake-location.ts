import type { Coordinates } from '@gadeuk/contracts/coordinates';
import type { LocationPermission, LocationService } from '@/services/location';

export class FakeLocation implements LocationService {
  timeoutMs = 8_000;
  /** Gangnam, where the seed's stations are dense. */
  position: Coordinates = { lat: 37.4979, lng: 127.0325 };
  permission: LocationPermission = 'granted';
  /** The user's answer to the system's permission dialog. */
  requestAnswer: LocationPermission = 'granted';

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission !== 'blocked') this.permission = this.requestAnswer;
    return this.permission;
  }

  async getLastKnownPosition(): Promise<Coordinates | null> {
    return this.readPosition();
  }

  async getCurrentPosition(): Promise<Coordinates> {
    return this.readPosition();
  }

  private readPosition(): Coordinates {
    if (this.permission !== 'granted') throw new Error(`Location permission is ${this.permission}`);
    return this.position;
  }
}
