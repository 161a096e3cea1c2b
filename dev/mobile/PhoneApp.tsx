import type { ReactNode } from 'react';
import { GadeukApp } from '@/GadeukApp';
import { registerBackgroundTasks } from '@/services/device/background-tasks';
import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';
import { FakeBilling } from './fakes/fake-billing';

const services: Services = { ...deviceServices, billing: new FakeBilling(deviceServices) };

registerBackgroundTasks(services);

export function PhoneApp(): ReactNode {
  return <GadeukApp services={services} />;
}
