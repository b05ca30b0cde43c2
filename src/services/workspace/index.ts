export { perWorkspace, type Workspace } from './workspace';
