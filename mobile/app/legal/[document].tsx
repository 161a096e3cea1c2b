export { LegalDocumentScreen as default } from '@/components/legal/LegalDocumentScreen';
