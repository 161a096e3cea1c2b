import { registerRootComponent } from 'expo';
import { GadeukApp } from './GadeukApp';
import { deviceServices } from './services/device/device-services';

registerRootComponent(() => <GadeukApp services={deviceServices} />);
