/** Face ID, a fingerprint or the device passcode. */
export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
}
