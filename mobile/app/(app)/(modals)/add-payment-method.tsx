export { AddPaymentMethodScreen as default } from '@/components/payment/AddPaymentMethodScreen';
