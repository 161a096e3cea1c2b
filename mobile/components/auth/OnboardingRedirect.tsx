export function OnboardingRedirect(): null {
  return null;
}
