import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import '../../assets/fonts/fonts.css';
import { createApp } from '../../src/App.js';
import { createBrowserServices } from './browserServices.js';
import './page.css';
import { showSandboxPanel } from './sandboxPanel.js';

// On by default only on phones. Without it, inactive tabs stay focusable behind the active one.
enableScreens();

const services = createBrowserServices();
const { App } = createApp(services);

createRoot(document.getElementById('root')).render(<App />);
showSandboxPanel(services);
