import { registerRootComponent } from 'expo';
import { App } from './App';
import { createNativeServices } from './src/services/nativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
