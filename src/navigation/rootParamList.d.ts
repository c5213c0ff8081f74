import type { RootParamList as AppParamList } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
