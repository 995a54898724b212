import { registerRootComponent } from 'expo';

import { ProductionApp } from './App';

registerRootComponent(ProductionApp);
