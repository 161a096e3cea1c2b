import type { Provider } from '@gadeuk/contracts/accounts';

/** Each provider's brand rules fix these colours, in both themes. */
export const PROVIDER_COLORS: Record<
  Provider,
  { background: string; symbol: string; label: string }
> = {
  kakao: { background: '#FEE500', symbol: '#000000', label: '#000000D9' },
  naver: { background: '#03A94D', symbol: '#FFFFFF', label: '#FFFFFF' },
  payco: { background: '#E6212A', symbol: '#FFFFFF', label: '#FFFFFF' },
  facebook: { background: '#0866FF', symbol: '#FFFFFF', label: '#FFFFFF' },
};
