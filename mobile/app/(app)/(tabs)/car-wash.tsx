export { CarWashScreen as default } from '@/components/car-wash/CarWashScreen';
