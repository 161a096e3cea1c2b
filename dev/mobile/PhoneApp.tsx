import type { ReactNode } from 'react';
import { GadeukApp } from '@/GadeukApp';
import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';
import { FakeBilling } from './fakes/fake-billing';

const services: Services = { ...deviceServices, billing: new FakeBilling(deviceServices) };

export function PhoneApp(): ReactNode {
  return <GadeukApp services={services} />;
}
