import { searchRoutes } from '../screens/search/routes';
import { directoryRoutes } from './directoryRoutes';

/** Every stack screen above the tabs. */
export const routes = { ...directoryRoutes, ...searchRoutes };
