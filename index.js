import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import './global.css';
import { createPhoneServices } from './services/native/phoneServices';
import { createStore } from './store/createStore';

// Built outside any component: Done on an alert runs this file with no screen.
const services = createPhoneServices();
const store = createStore(services);

const Root = () => <App store={store} services={services} />;

AppRegistry.registerComponent(appName, () => Root);
