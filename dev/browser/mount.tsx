import { createRoot } from 'react-dom/client';

import { App } from '../../packages/app/src/App';
import { createServices } from '../../packages/app/src/services/services';
import { Workbench } from '../panel/Workbench';
import { blockScrollAfterLongPress } from './longPress';
import { browserPorts } from './ports';

blockScrollAfterLongPress();
const services = createServices(browserPorts);

createRoot(document.getElementById('root')!).render(
  <Workbench services={services}>
    <App services={services} />
  </Workbench>,
);
