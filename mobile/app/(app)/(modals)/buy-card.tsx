export { BuyCardScreen as default } from '@/components/membership/BuyCardScreen';
