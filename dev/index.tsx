import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '../src/App';
import './preview.css';
import { createDevServices } from './createDevServices';
import { preparePreview } from './preparePreview';

const searchParams = new URLSearchParams(location.search);
const services = createDevServices(searchParams);
const preparation = preparePreview(services, searchParams);

function Preview(): ReactElement {
  use(preparation);
  return <App services={services} />;
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
