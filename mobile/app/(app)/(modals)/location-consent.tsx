export { LocationConsentScreen as default } from '@/components/terms/LocationConsentScreen';
