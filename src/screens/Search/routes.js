import { SearchScreen } from './SearchScreen';

export const SEARCH_ROUTES = [{ name: 'Search', component: SearchScreen }];
