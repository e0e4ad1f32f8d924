// The phone entry point. The services live outside React, so a walk outlasts its screens.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDevicePorts } from './src/adapters/createDevicePorts';
import { createServices } from './src/services/createServices';

const services = createServices(createDevicePorts());

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
