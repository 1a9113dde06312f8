import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { composeDevices } from './composeDevices';
import { composeServices } from './composeServices';
import { prepareHost } from './services/device/host';

const services = composeServices(composeDevices());
const onShown = prepareHost(services);
const started = services.start();

registerRootComponent(() => createElement(App, { services, started, onShown }));
