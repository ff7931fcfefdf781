import { createHttpApi } from '@shared/api/httpApi';
import { serverAddress } from '@shared/platform/serverAddress';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';

const api = createHttpApi(serverAddress());

registerRootComponent(() => createElement(App, { api }));
