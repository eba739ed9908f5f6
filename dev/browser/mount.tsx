import { createRoot } from 'react-dom/client';

import { App } from '../../packages/app/src/App';
import { createServices } from '../../packages/app/src/services/services';
import { Workbench } from '../panel/Workbench';
import { dismissSheetOnEscape } from './escapeKey';
import { blockScrollAfterLongPress } from './longPress';
import { enableMouseDragScrolling } from './mouseDrag';
import { browserPorts } from './ports';

blockScrollAfterLongPress();
enableMouseDragScrolling();
dismissSheetOnEscape();
const services = createServices(browserPorts);

createRoot(document.getElementById('root')!).render(
  <Workbench services={services}>
    <App services={services} />
  </Workbench>,
);
