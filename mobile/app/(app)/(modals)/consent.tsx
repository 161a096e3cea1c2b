export { ConsentScreen as default } from '@/components/terms/ConsentScreen';
