export { RegisterCardScreen as default } from '@/components/membership/RegisterCardScreen';
