import type { Biometrics } from '@/services/biometrics';

export class FakeBiometrics implements Biometrics {
  hasEnrollment = false;
  isAccepted = true;

  async isEnrolled(): Promise<boolean> {
    return this.hasEnrollment;
  }

  async authenticateUser(): Promise<boolean> {
    return this.isAccepted;
  }
}
