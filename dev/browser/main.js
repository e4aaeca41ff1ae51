import { createRoot } from 'react-dom/client';
import '../../assets/fonts/fonts.css';
import { createApp } from '../../src/App.js';
import { createBrowserServices } from './browserServices.js';
import './page.css';
import { showSandboxPanel } from './sandboxPanel.js';

const services = createBrowserServices();
const { App } = createApp(services);

createRoot(document.getElementById('root')).render(<App />);
showSandboxPanel(services);
