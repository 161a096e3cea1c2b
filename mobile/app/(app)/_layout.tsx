export { SignedInNavigator as default } from '@/components/shell/SignedInNavigator';

// A page opened by a link at launch has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
