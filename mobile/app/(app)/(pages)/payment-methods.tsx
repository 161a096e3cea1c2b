export { PaymentMethodsScreen as default } from '@/components/payment/PaymentMethodsScreen';
