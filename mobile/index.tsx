import { registerRootComponent } from 'expo';
import { GadeukApp } from './GadeukApp';
import { registerBackgroundTasks } from './services/device/background-tasks';
import { deviceServices } from './services/device/device-services';

registerBackgroundTasks(deviceServices);
registerRootComponent(() => <GadeukApp services={deviceServices} />);
