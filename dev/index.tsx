import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { App } from '../src/App';
import { addFakeAiProvider } from './ai/addFakeAiProvider';
import { applyBrowserFontScale } from './applyBrowserFontScale';
import { createPreviewServices } from './createPreviewServices';
import { loadSystemFont } from './loadSystemFont';

applyBrowserFontScale();
const startup = Promise.all([createPreviewServices().then(addFakeAiProvider), loadSystemFont()]);

function Preview(): ReactNode {
  const [services] = use(startup);
  return <App services={services} />;
}

registerRootComponent(Preview);
