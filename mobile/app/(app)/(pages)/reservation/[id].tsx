export { ReservationScreen as default } from '@/components/reservation/ReservationScreen';
