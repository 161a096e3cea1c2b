export { StationScreen as default } from '@/components/station/StationScreen';
