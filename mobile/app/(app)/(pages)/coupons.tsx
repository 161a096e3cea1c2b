export { CouponsScreen as default } from '@/components/benefits/CouponsScreen';
