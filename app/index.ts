import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { composeDevices } from './composeDevices';
import { composeServices } from './composeServices';
import { prepareHost } from './services/device/host';

let markPainted: () => void;
const firstPaint = new Promise<void>(resolve => (markPainted = resolve));
// A frame's callback runs just before it is painted, and a timer set from there just after.
const onShown = (): void => void requestAnimationFrame(() => setTimeout(markPainted));

const services = composeServices(composeDevices(firstPaint));
prepareHost({ ...services, firstPaint });
const started = services.start();

registerRootComponent(() => createElement(App, { services, started, onShown }));
