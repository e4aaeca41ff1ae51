import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import '../assets/fonts/fonts.css';
import { ServicesContext } from '../src/services/services.js';
import { OpsConsole } from './OpsConsole.js';
import './page.css';
import { createConsoleServices } from './services.js';
import { createConsoleStore } from './store/store.js';

const services = createConsoleServices();

createRoot(document.getElementById('root')).render(
  <ServicesContext value={services}>
    <Provider store={createConsoleStore(services)}>
      <OpsConsole />
    </Provider>
  </ServicesContext>,
);
