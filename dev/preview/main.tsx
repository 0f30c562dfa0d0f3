import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import { InboxPanel } from './InboxPanel';
import { seedStorage } from './seedStorage';
import { createBrowserServices } from './services/createBrowserServices';

const services = createBrowserServices();

function PreviewApp() {
  return (
    <App services={services} defaultServerUrl={import.meta.env.SERVER_URL} />
  );
}

AppRegistry.registerComponent(appName, () => PreviewApp);
seedStorage(services.storage).then(() =>
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('app'),
  }),
);

createRoot(document.getElementById('inbox')!).render(<InboxPanel />);
