export { FuelOrderScreen as default } from '@/components/order/FuelOrderScreen';
